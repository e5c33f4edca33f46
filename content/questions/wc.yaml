- id: counts-line-breaks
  type: prints
  code: printf 'a\nb\nc' | wc -l
  answer: '2'
  wrong: ['3', '5', '1']
  explanation: wc -l counts line breaks, and the last line here has none.
- id: newline-is-a-byte
  type: prints
  code: echo hello | wc -c
  answer: '6'
  wrong: ['5', '1', '7']
  explanation: echo adds a line break, and wc counts it like any other byte.
- id: unquoted-lines
  type: prints
  code: x=$(seq 3); echo $x | wc -l
  answer: '1'
  wrong: ['3', '2', '0']
  explanation: Unquoted, the value is split into words that echo joins on one line, so write "$x".
- id: empty-variable
  type: prints
  code: x=; echo "$x" | wc -lw | xargs
  answer: 1 0
  wrong: [0 0, 1 1, 0 1]
  explanation: echo prints a line break even for an empty value, which makes one line with no words.
- id: prints-name
  type: mistake
  goal: store just the number of lines in n
  code: n=$(wc -l notes.txt)
  answer: The file's name is stored as well
  wrong:
    - The = needs a space on each side
    - The exit status is what gets stored
    - Counting lines takes a capital -L
  explanation: 'wc prints the name after the count, unless it reads its input: wc -l < notes.txt.'
- type: task
  explain: Count both the lines and the words of notes.txt, but not the bytes
  code: wc -lw notes.txt
- type: task
  explain: Print the number of lines in data.csv without the file's name
  code: wc -l < data.csv
- type: task
  explain: Count the distinct lines of names.txt
  code: sort -u names.txt | wc -l
  also: [sort names.txt | uniq | wc -l]
