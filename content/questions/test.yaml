- id: unquoted-empty
  type: prints
  code: |-
    x=; [ -n $x ]; a=$?
    [ -n "$x" ]; echo $a $?
  answer: 0 1
  wrong: [1 1, 0 0, 1 0]
  explanation: Unquoted, the empty value vanishes and [ -n ] merely tests the text "-n", which is true.
- id: no-spaces
  type: prints
  code: |-
    [ 1=2 ]; a=$?
    [ 1 = 2 ]; echo $a $?
  answer: 0 1
  wrong: [1 1, 2 1, 1 0]
  explanation: Without spaces 1=2 is a single word, and any word that is not empty counts as true (0).
- id: text-or-number
  type: prints
  code: |-
    [ 01 = 1 ]; a=$?
    [ 01 -eq 1 ]; echo $a $?
  answer: 1 0
  wrong: [0 0, 0 1, 1 1]
  explanation: = compares text and -eq compares numbers, and a status of 0 means true.
- id: greater-as-text
  type: prints
  code: |-
    [[ 9 > 10 ]]; a=$?
    (( 9 > 10 )); echo $a $?
  answer: 0 1
  wrong: [1 1, 1 0, 0 0]
  explanation: In [[ ]] the > sign compares text, where 9 sorts after 1, so the first test is true (0).
- id: quoted-pattern
  type: prints
  code: |-
    f=a.txt; [[ $f == *.txt ]]; a=$?
    [[ $f == "*.txt" ]]; echo $a $?
  answer: 0 1
  wrong: [0 0, 1 0, 1 1]
  explanation: In [[ ]] the right side is a pattern only while it is unquoted.
- id: greater-redirects
  type: mistake
  goal: print big when n is over 10
  code: '[ "$n" > 10 ] && echo big'
  answer: It writes a file named 10
  wrong:
    - It compares the two as text
    - The quotes make n count as zero
    - '&& needs an if before it'
  explanation: In single brackets > is a redirection, so use -gt.
