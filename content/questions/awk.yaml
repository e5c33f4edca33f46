- id: comma-joins
  type: prints
  code: echo a b | awk '{print $1 $2, $1}'
  answer: ab a
  wrong: [a b a, 'ab,a', 'a b, a']
  explanation: Values side by side are joined with nothing, and a comma puts a space between them.
- id: nf-or-field
  type: prints
  code: echo x y z | awk '{print NF, $NF}'
  answer: 3 z
  wrong: [z 3, 3 3, 1 z]
  explanation: NF is the number of fields, so $NF is the last field.
- id: output-separator
  type: prints
  code: "echo a:b:c | awk -F: '{print $1, $3}'"
  answer: a c
  wrong: [a:c, 'a,c', ac]
  explanation: -F sets only how input is split, and output is joined with OFS, a space by default.
- id: assigns
  type: prints
  code: |-
    printf 'a 1\nb 2\n' |
    awk '$2=2 {print $1}' | xargs
  answer: a b
  wrong: [b, a, b 2]
  explanation: A single = assigns, and the value 2 is true for every line; the comparison is ==.
- id: first-seen
  type: prints
  code: |-
    printf '%s\n' b a b c a |
    awk '!seen[$0]++' | xargs
  answer: b a c
  wrong: [a b c, c, b a]
  explanation: The count is 0 only the first time that a line is met, so repeats go and the order stays.
- id: shell-variable
  type: prints
  code: n=2; echo a b | awk '{print $n}'
  answer: a b
  wrong: [b, '2', a]
  explanation: awk cannot see the shell's n, so its own n is 0 and $0 is the whole line; pass it with -v.
- id: end-block
  type: prints
  code: seq 4 | awk 'NR>1 {s+=$1} END {print s, NR}'
  answer: 9 4
  wrong: [10 4, 9 3, 6 3]
  explanation: The first line is left out of the sum, but NR still counts every line read.
- id: double-quotes
  type: mistake
  goal: print the first field of each line
  code: awk "{print $1}" access.log
  answer: The shell replaces $1 before awk starts
  wrong:
    - awk counts its fields from 0
    - awk needs -F to split at spaces
    - print needs round brackets around its value
  explanation: Inside double quotes $1 is the shell's own argument, so put awk programs in single quotes.
- id: default-separator
  type: mistake
  goal: print the second column of a comma-separated file
  code: awk '{print $2}' data.csv
  answer: It needs -F, to split at commas
  wrong:
    - It needs -d, to split at commas
    - The second column is $1
    - The program has to start with BEGIN
  explanation: awk splits at spaces and tabs unless -F names another separator.
- type: task
  explain: Print the colon-separated field 1 of /etc/passwd
  code: "awk -F: '{print $1}' /etc/passwd"
- type: task
  explain: Print the comma-separated fields 2 and 5 of data.csv, with a space between them
  code: awk -F, '{print $2, $5}' data.csv
  also: ['awk -F, ''{print $2 " " $5}'' data.csv']
- type: task
  explain: Print the last colon-separated field of each line of /etc/passwd
  code: "awk -F: '{print $NF}' /etc/passwd"
- type: task
  explain: Print the lines of access.log whose field 10 is greater than 1000
  code: awk '$10 > 1000' access.log
  also: ["awk '$10 > 1000 {print}' access.log"]
- type: task
  explain: Print only line 3 of notes.txt
  code: awk 'NR == 3' notes.txt
  also: ["awk 'NR == 3 {print}' notes.txt"]
- type: task
  explain: Print how many fields each line of app.log has
  code: awk '{print NF}' app.log
- type: task
  explain: List the distinct values of field 9 of access.log, in order
  code: awk '{print $9}' access.log | sort -u
  also: ["awk '{print $9}' access.log | sort | uniq"]
- type: task
  explain: Count the lines of access.log whose field 9 equals 404
  code: awk '$9 == 404' access.log | wc -l
- type: task
  explain: Print field 7 of the lines of access.log whose field 9 equals 500
  code: awk '$9 == 500 {print $7}' access.log
