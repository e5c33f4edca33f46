- id: negative-count
  type: prints
  code: seq 5 | head -n -2 | xargs
  answer: 1 2 3
  wrong: [1 2, 4 5, 3 4 5]
  explanation: A minus sign tells head to print everything except that many lines at the end.
- id: then-tail
  type: prints
  code: seq 20 | head -n 7 | tail -n 2 | xargs
  answer: 6 7
  wrong: [7 8, 19 20, 8 9]
  explanation: head passes on lines 1 to 7, and tail keeps the last two of those.
