- id: quoted-words
  type: prints
  code: |-
    l='a b'; n=0
    for x in "$l" $l; do n=$((n+1)); done
    echo $n
  answer: '3'
  wrong: ['2', '4', '1']
  explanation: The quoted variable is one item and the unquoted one splits into two.
- id: variable-in-braces
  type: prints
  code: |-
    n=3
    for i in {1..$n}; do echo -n "[$i]"; done
  answer: '[{1..3}]'
  wrong: ['[1][2][3]', '[1][3]', '[{1..$n}]']
  explanation: Braces are expanded before variables, so the range is never seen as one; use seq or for (( )).
- id: splits-on-spaces
  type: prints
  code: |-
    for x in $(printf 'a b\nc\n'); do
      echo -n "[$x]"
    done
  answer: '[a][b][c]'
  wrong: ['[a b][c]', '[a b c]', '[a][b c]']
  explanation: An unquoted $( ) is split at every space and line break, so for walks words rather than lines.
- id: counter-after
  type: prints
  code: |-
    for ((i=0; i<3; i++)); do :; done
    echo $i
  answer: '3'
  wrong: ['2', '0', '4']
  explanation: The loop ends only once the test fails, and the counter keeps that value.
- id: over-ls
  type: mistake
  goal: count the lines of each .txt file, whatever its name
  code: for f in $(ls *.txt); do wc -l "$f"; done
  answer: Names with spaces are split apart
  wrong:
    - All the names arrive as a single item
    - The quotes stop $f from expanding
    - do needs a semicolon after it
  explanation: The output of $( ) is split at spaces, so loop over *.txt directly.
- id: overwrites-each-turn
  type: mistake
  goal: collect the first line of every log in all.txt
  code: |-
    for f in *.log; do
      head -n 1 "$f" > all.txt
    done
  answer: Each turn empties the file again
  wrong:
    - The pattern has to be in quotes
    - A loop's body cannot redirect
    - head counts lines from 0
  explanation: Use >>, or put the redirection once after done.
