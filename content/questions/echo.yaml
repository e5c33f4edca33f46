- id: single-quotes
  type: prints
  code: x=5; echo '$x' "$x"
  answer: $x 5
  wrong: [5 5, $x $x, 5 $x]
  explanation: Single quotes keep a dollar sign as text, while double quotes let the shell expand it.
- id: quotes-in-quotes
  type: prints
  code: x=5; echo "'$x'"
  answer: "'5'"
  wrong: ["'$x'", $x, '5']
  explanation: Inside double quotes a single quote is an ordinary character, so it is printed and protects nothing.
- id: name-runs-on
  type: prints
  code: f=log; echo "$f_old,${f}_old"
  answer: ',log_old'
  wrong: ['log_old,log_old', 'log_old,', '$f_old,log_old']
  explanation: An underscore can be part of a name, so $f_old is another, empty variable, and braces mark where the name ends.
- id: unmatched-glob
  type: prints
  code: |-
    mkdir new; cd new
    touch a.txt; echo *.log
  answer: '*.log'
  wrong: [a.txt, a.log, .log]
  explanation: When a pattern matches no file, bash passes it on unchanged.
- id: hidden-files
  type: prints
  code: |-
    mkdir new; cd new
    touch .env a b; echo *
  answer: a b
  wrong: [.env a b, . .. .env a b, '*']
  explanation: A star skips names that begin with a dot.
- id: question-mark
  type: prints
  code: |-
    mkdir new; cd new
    touch f f1 f22; echo f?
  answer: f1
  wrong: [f f1, f1 f22, f f1 f22]
  explanation: In a file pattern, ? stands for exactly one character, never for none.
- id: brace-product
  type: prints
  code: echo {a,b}{1,2}
  answer: a1 a2 b1 b2
  wrong: [a1 b1 a2 b2, a1 b2, a b 1 2]
  explanation: Each item in the first braces is joined to each in the second, and the last list turns fastest.
- id: flag-after-text
  type: prints
  code: echo hi -n
  answer: hi -n
  wrong: [hi, -n hi, hi n]
  explanation: echo reads flags only before its first word of text.
- id: backslash-n
  type: prints
  code: echo 'a\tb'
  answer: a\tb
  wrong: [atb, a b, ab]
  explanation: bash's echo leaves backslashes alone unless it is given -e.
- id: quoted-star
  type: prints
  code: |-
    mkdir new; cd new; touch a b
    x='*'; echo $x "$x"
  answer: a b *
  wrong: ['* *', a b a b, '* a b']
  explanation: An unquoted variable's value is matched against file names, while a quoted one is left as it is.
