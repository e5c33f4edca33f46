// TODO: read the greeting from a settings file
function greet(name) {
  return `Hello, ${name}!`;
}

console.log(greet(process.argv[2] || 'world'));
