- id: first-only
  type: prints
  code: echo banana | sed 's/a/o/'
  answer: bonana
  wrong: [bonono, banano, onana]
  explanation: Without g, s replaces only the first match on each line.
- id: nth-match
  type: prints
  code: echo a-a-a | sed 's/a/b/2'
  answer: a-b-a
  wrong: [b-b-a, a-b-b, a-a-a]
  explanation: A number after s picks that one match on the line.
- id: prints-twice
  type: prints
  code: seq 3 | sed 2p | xargs
  answer: 1 2 2 3
  wrong: ['2', 1 2 3, 1 3]
  explanation: sed prints every line anyway unless it has -n, so p adds a second copy.
- id: ampersand
  type: prints
  code: echo cat | sed 's/cat/R&D/'
  answer: RcatD
  wrong: [R&D, RD, R]
  explanation: In the replacement, & stands for the text that matched, so a real one is written \&.
- id: scripts-in-turn
  type: prints
  code: echo ab | sed -e s/a/b/ -e s/b/c/
  answer: cb
  wrong: [bc, cc, bb]
  explanation: The second command works on the result of the first, bb, and changes its first b.
- id: dot-is-any
  type: prints
  code: echo a.b | sed 's/./-/g'
  answer: ---
  wrong: [a-b, -.b, -.-]
  explanation: An unescaped dot matches every character.
- id: greedy
  type: prints
  code: echo a/b/c | sed 's|.*/||'
  answer: c
  wrong: [b/c, a/b, abc]
  explanation: .* takes as much as it can, so everything up to the last slash goes.
- id: basic-plus
  type: prints
  code: echo 'aa a+' | sed 's/a+/X/'
  answer: aa X
  wrong: [X a+, X X+, X X]
  explanation: Without -E, + is an ordinary character, so only the text a+ matches.
- id: file-unchanged
  type: prints
  code: |-
    echo a >f; sed s/a/b/ f >g
    cat f g | xargs
  answer: a b
  wrong: [b b, b a, a a]
  explanation: sed prints the edited text and leaves its input as it was, unless it has -i.
- id: same-file
  type: mistake
  goal: change the port in config.ini and save it
  code: sed 's/8080/80/' config.ini > config.ini
  answer: The file is emptied before sed reads it
  wrong:
    - The script needs a g at its end to save
    - The new text is added after the old
    - The two numbers are the wrong way round
  explanation: The shell truncates the file first, so use sed -i.
- id: single-quoted-variable
  type: mistake
  goal: replace NAME with the value of the variable user
  code: sed 's/NAME/$user/' letter.txt
  answer: Single quotes stop the shell from expanding it
  wrong:
    - The variable needs braces around it
    - The variable has to be exported
    - The dollar sign needs a backslash
  explanation: Put the script in double quotes, or the text $user itself is inserted.
- id: slashes-in-path
  type: mistake
  goal: replace /usr/bin with /opt/bin
  code: sed 's//usr/bin//opt/bin/' paths.txt
  answer: The paths' slashes end the pattern early
  wrong:
    - Paths are matched only with -E
    - The script needs double quotes
    - Each path needs its own pair of quotes inside the script
  explanation: Pick another delimiter, as in s|/usr/bin|/opt/bin|.
- id: quiet-in-place
  type: mistake
  goal: replace old with new in notes.txt and keep every line
  code: sed -n -i 's/old/new/' notes.txt
  answer: -n leaves the file empty
  wrong:
    - -n adds a number to each line
    - -i makes the match ignore case
    - -i has to be given a backup ending
  explanation: With -i the file receives what sed prints, and with -n and no p that is nothing.
- type: task
  explain: Print only line 5 of notes.txt
  code: sed -n 5p notes.txt
  also: [sed '5!d' notes.txt, sed '5q;d' notes.txt]
- type: task
  explain: Print notes.txt without lines 2 to 4
  code: sed 2,4d notes.txt
- type: task
  explain: Print app.log without the lines that contain INFO
  code: sed /INFO/d app.log
  also: [sed -n '/INFO/!p' app.log]
- type: task
  explain: Print only the lines of app.log that contain ERROR
  code: sed -n /ERROR/p app.log
  also: [sed '/ERROR/!d' app.log]
- type: task
  explain: Replace every TODO with DONE in notes.txt, changing the file itself
  code: sed -i 's/TODO/DONE/g' notes.txt
- type: task
  explain: Delete line 1 of data.csv, changing the file itself
  code: sed -i 1d data.csv
- type: task
  explain: Print notes.txt without its last line
  code: sed '$d' notes.txt
- type: task
  explain: Save notes.txt as gnu.txt with the first Linux on each line replaced by GNU
  code: sed 's/Linux/GNU/' notes.txt > gnu.txt
- type: task
  explain: Replace every false with true in config.ini itself, keeping a backup that ends in .bak
  code: sed -i.bak 's/false/true/g' config.ini
- type: task
  explain: Delete the lines that contain INFO from app.log itself
  code: sed -i /INFO/d app.log
- type: task
  explain: Save lines 3 to 6 of notes.txt as part.txt
  code: sed -n 3,6p notes.txt > part.txt
- type: task
  explain: Delete the last line of todo.txt itself, keeping a backup that ends in .old
  code: sed -i.old '$d' todo.txt
