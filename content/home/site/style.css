body {
  font-family: sans-serif;
  color: #222222;
}

h1 {
  color: #8a4b08;
}
