- id: overwrite-append
  type: prints
  code: |-
    echo a >f; echo b >>f
    echo c >f; echo d >>f
    echo $(cat f)
  answer: c d
  wrong: [a b c d, d, a b d]
  explanation: '> empties the file before writing, and >> adds to its end.'
- id: quoted-heredoc
  type: prints
  code: |-
    x=5; cat <<'END'
    $x "$x"
    END
  answer: $x "$x"
  wrong: [5 "5", $x "5", 5 5]
  explanation: Quoting a here-document's marker turns off all expansion inside it.
- id: dash-is-input
  type: prints
  code: |-
    echo a >f
    echo b | cat f - f | paste -sd' '
  answer: a b a
  wrong: [b a a, a a, a a b]
  explanation: A lone dash stands for standard input, at that place in the list.
- type: task
  explain: Print notes.txt with every line numbered and a $ at each line's end
  code: cat -nE notes.txt
- type: task
  explain: Print notes.txt with runs of blank lines squeezed to one and every line numbered
  code: cat -sn notes.txt
- type: task
  explain: Save notes.txt with every line numbered as numbered.txt
  code: cat -n notes.txt > numbered.txt
