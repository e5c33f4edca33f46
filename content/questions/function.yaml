- id: global-by-default
  type: prints
  code: |-
    f() { a=2; local b=2; }
    a=1; b=1; f; echo $a $b
  answer: 2 1
  wrong: [1 1, 2 2, 1 2]
  explanation: A function's variables are global unless they are declared local.
- id: at-or-star
  type: prints
  code: |-
    n() { echo -n $#; }
    f() { n "$@"; n "$*"; n $@; }
    f 'a b' c
  answer: '213'
  wrong: ['222', '123', '313']
  explanation: '"$@" keeps the arguments as they were, "$*" joins them into one, and unquoted they split at spaces.'
