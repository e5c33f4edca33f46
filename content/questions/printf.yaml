- id: format-repeats
  type: prints
  code: printf '[%s-%s]' a b c
  answer: '[a-b][c-]'
  wrong: ['[a-b]', '[a-b c]', '[a-b][c-a]']
  explanation: printf reuses its format until the arguments run out, and fills any gap with nothing.
- id: width-and-places
  type: prints
  code: printf '%06.2f\n' 3.14159
  answer: '003.14'
  wrong: ['000003.14', '3.14', '3.1400']
  explanation: The width of 6 counts every character, the point and the decimals included.
- id: cuts-text
  type: prints
  code: printf '%.3s|%03d\n' banana 7
  answer: ban|007
  wrong: [ana|007, ban|700, banana|007]
  explanation: A precision on %s keeps only that many characters, and %03d pads on the left with zeros.
