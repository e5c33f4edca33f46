- id: pipefail
  type: prints
  code: |-
    false | true; a=$?
    set -o pipefail
    false | true; echo $a $?
  answer: 0 1
  wrong: [1 1, 1 0, 0 0]
  explanation: A pipeline's status is that of its last command, unless pipefail makes any failure count.
- id: errexit-exception
  type: prints
  code: |-
    set -e; echo -n A
    false && echo -n B
    echo -n C; false; echo D
  answer: AC
  wrong: [A, ACD, ABC]
  explanation: set -e ignores a failure on the left of &&, but stops at the false that stands alone.
- id: tenth-argument
  type: prints
  code: |-
    set -- a b c d e f g h i j
    echo $10 ${10}
  answer: a0 j
  wrong: [j j, j a0, a j]
  explanation: $10 is read as $1 followed by a zero, so places past 9 need braces.
