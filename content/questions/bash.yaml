- id: whole-division
  type: prints
  code: echo $((7 / 2 * 2))
  answer: '6'
  wrong: ['7', '7.0', '8']
  explanation: Shell arithmetic uses whole numbers, so 7 / 2 is already 3 before it is doubled.
- id: leading-zero
  type: prints
  code: echo $((010 + 1))
  answer: '9'
  wrong: ['11', '011', '3']
  explanation: A leading zero makes a number octal, so 010 is eight.
- id: plus-is-text
  type: prints
  code: n=1; n=$n+1; echo $n
  answer: 1+1
  wrong: ['2', '11', n+1]
  explanation: An assignment only joins text, and sums need $(( )).
- id: strip-suffix
  type: prints
  code: f=a.tar.gz; echo ${f%.*} ${f%%.*}
  answer: a.tar a
  wrong: [a a.tar, gz tar.gz, tar.gz gz]
  explanation: One % cuts the shortest match off the end, and two cut the longest.
- id: strip-prefix
  type: prints
  code: p=/var/log/app; echo ${p##*/}
  answer: app
  wrong: [var/log/app, /var/log, log/app]
  explanation: '## cuts the longest match off the front, here everything up to the last slash.'
- id: default-value
  type: prints
  code: x=; echo "${x:-a},${x-b},$x"
  answer: a,,
  wrong: ['a,b,', 'a,a,a', ',b,']
  explanation: With the colon the default also covers an empty value, without it only an unset one, and neither form assigns.
- id: replace-first
  type: prints
  code: s=a-b-c; echo ${s/-/+}
  answer: a+b-c
  wrong: [a+b+c, a-b+c, a+]
  explanation: One slash replaces the first match, and ${s//-/+} would replace them all.
- id: bare-array
  type: prints
  code: a=(x y z); echo $a ${#a[@]}
  answer: x 3
  wrong: [x y z 3, x 2, z 3]
  explanation: An array's bare name gives only its first item, and ${#a[@]} counts the items.
- id: array-from-zero
  type: prints
  code: a=(x y z); echo ${a[1]} ${a[-1]}
  answer: y z
  wrong: [x z, y y, x y]
  explanation: bash counts array items from 0, and negative places count back from the end.
- id: subshell-variable
  type: prints
  code: x=1; (x=2); { x=$((x+5)); }; echo $x
  answer: '6'
  wrong: ['7', '1', '2']
  explanation: Round brackets run in a subshell whose changes are lost, while braces run in the current shell.
- id: first-word-is-zero
  type: prints
  code: bash -c 'echo $1' a b c
  answer: b
  wrong: [a, c, a b c]
  explanation: After -c's script the first word becomes $0, so $1 is the second.
- id: both-streams-order
  type: prints
  code: |-
    f() { echo out; echo err >&2; }
    echo "[$(f 2>&1 >/dev/null)]"
  answer: '[err]'
  wrong: ['[]', '[out]', '[out err]']
  explanation: Redirections apply left to right, so errors go where output pointed before it was sent to /dev/null.
- id: status-is-replaced
  type: prints
  code: false; a=$?; b=$?; echo $a $b
  answer: 1 0
  wrong: [1 1, 0 0, 0 1]
  explanation: $? holds the status of the very last command, and the first assignment was a command that succeeded.
- id: order-of-redirections
  type: mistake
  goal: send both output and errors to build.log
  code: make 2>&1 > build.log
  answer: Errors still go to the screen
  wrong:
    - Output still goes to the screen
    - Errors go to a file named 1
    - Errors overwrite the output in the file
  explanation: 2>&1 copies where output points at that moment, so it belongs after > build.log.
- id: current-directory
  type: mistake
  goal: run the executable script deploy.sh in this directory
  code: deploy.sh
  answer: The shell looks only in PATH's directories
  wrong:
    - The .sh ending has to be left off
    - A script runs only with bash before it
    - A script runs only with sudo before it
  explanation: The current directory is not searched, so write ./deploy.sh.
