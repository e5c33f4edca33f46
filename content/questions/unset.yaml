- id: dollar-name
  type: prints
  code: |-
    a=b; b=c; unset $a
    echo "[$a][$b]"
  answer: '[b][]'
  wrong: ['[][c]', '[][]', '[b][c]']
  explanation: $a expands to b before unset runs, so b is the variable that goes.
