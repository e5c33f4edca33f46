- id: not-a-value
  type: prints
  code: |-
    f() { return 7; }
    x=$(f); echo "[$x] $?"
  answer: '[] 7'
  wrong: ['[7] 0', '[7] 7', '[] 0']
  explanation: return sets the exit status, while $( ) captures only what is printed.
