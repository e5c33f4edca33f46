- id: letters-not-words
  type: prints
  code: echo 'cat act' | tr cat dog
  answer: dog odg
  wrong: [dog act, dog dog, dog cat]
  explanation: tr swaps single characters, c to d, a to o and t to g, wherever they stand.
- id: delete-set
  type: prints
  code: echo banana | tr -d an
  answer: b
  wrong: [ba, bana, bna]
  explanation: -d removes every character in the set, not the text "an".
- id: squeeze
  type: prints
  code: echo aabbaa | tr -s a
  answer: abba
  wrong: [aba, abb, bb]
  explanation: -s shrinks each run of the listed character to one and leaves the others alone.
- id: complement
  type: prints
  code: echo v1.20b | tr -cd 0-9
  answer: '120'
  wrong: [v.b, '1.20', '12']
  explanation: -c turns the set round, so -d deletes everything that is not a digit.
- id: file-operand
  type: mistake
  goal: print notes.txt in capitals
  code: tr a-z A-Z notes.txt
  answer: tr reads only standard input
  wrong:
    - The ranges need square brackets
    - The ranges are the wrong way round
    - tr needs -u to change case
  explanation: tr takes no file names, so write tr a-z A-Z < notes.txt.
- type: task
  explain: Print poem.txt with each space turned into a newline
  code: tr ' ' '\n' < poem.txt
- type: task
  explain: Print /etc/passwd with each colon turned into a comma
  code: 'tr : , < /etc/passwd'
- type: task
  explain: Print data.csv with every comma deleted
  code: tr -d , < data.csv
