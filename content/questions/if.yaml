- id: word-false
  type: prints
  code: |-
    ok=false
    if [ $ok ]; then echo -n A; fi
    if $ok; then echo B; else echo C; fi
  answer: AC
  wrong: [C, AB, B]
  explanation: '[ false ] only asks whether the text is empty, while the second if runs the command false.'
- id: and-or-chain
  type: prints
  code: |-
    f() { echo -n A; return 1; }
    true && f || echo B
  answer: AB
  wrong: [A, B, BA]
  explanation: a && b || c is not if-else, because c also runs when b fails.
- id: bracket-spaces
  type: mistake
  goal: print yes when n is 3
  code: if [$n -eq 3]; then echo yes; fi
  answer: The brackets need spaces inside them
  wrong:
    - Numbers are compared with ==
    - The condition needs round brackets
    - The block has to end with endif
  explanation: '[ is a command and ] its last argument, so each must be a word of its own.'
