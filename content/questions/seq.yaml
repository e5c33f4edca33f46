- id: step-in-middle
  type: prints
  code: seq 2 3 10 | xargs
  answer: 2 5 8
  wrong: [2 3 10, 2 5 8 11, 3 5 7 9]
  explanation: With three numbers the middle one is the step, and seq never goes past the last.
- type: task
  explain: Print the numbers from 8 to 12 on one line with commas between them, padded to equal width
  code: seq -w -s, 8 12
