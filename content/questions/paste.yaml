- id: two-dashes
  type: prints
  code: seq 4 | paste -d, - - | xargs
  answer: 1,2 3,4
  wrong: ['1,3 2,4', '1,1 2,2 3,3 4,4', '1,2,3,4']
  explanation: Each dash takes the next line of the input in turn, so neighbours are paired.
- type: task
  explain: Join all the lines of fruits.txt into one, with a colon between them
  code: 'paste -sd: fruits.txt'
- type: task
  explain: Join the first 3 lines of fruits.txt into one, with a comma between them
  code: head -n 3 fruits.txt | paste -sd,
