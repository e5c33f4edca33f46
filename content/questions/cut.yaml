- id: keeps-order
  type: prints
  code: echo a,b,c | cut -d, -f3,1
  answer: a,c
  wrong: ['c,a', 'a,b,c', 'c,b,a']
  explanation: cut prints fields in the order of the input, however you list them.
- id: no-delimiter
  type: prints
  code: echo 'a b c' | cut -f2
  answer: a b c
  wrong: [b, a, b c]
  explanation: cut splits at tabs unless told otherwise, and prints a line with no delimiter whole.
- id: empty-field
  type: prints
  code: 'echo a::b:c | cut -d: -f3'
  answer: b
  wrong: [c, b:c, :b]
  explanation: Every delimiter starts a field, so the second field is the empty one between the colons.
- id: quoted-comma
  type: prints
  code: echo '1,"Lee, Jo",HR' | cut -d, -f2
  answer: '"Lee'
  wrong: ['"Lee, Jo"', 'Lee, Jo', Lee]
  explanation: cut knows nothing of CSV quoting and splits at every comma.
- id: runs-of-spaces
  type: mistake
  goal: print the process IDs, which ps aux pads with spaces
  code: ps aux | cut -d' ' -f2
  answer: Each single space starts a new field
  wrong:
    - cut counts its fields from 0
    - A space is not allowed as a delimiter
    - cut needs a dash in order to read from a pipe
  explanation: cut does not merge delimiters, so use awk '{print $2}' or squeeze them with tr -s.
- type: task
  explain: Print the comma-separated fields 2 and 4 of data.csv
  code: cut -d, -f2,4 data.csv
- type: task
  explain: Print the comma-separated fields of data.csv from field 3 to the end
  code: cut -d, -f3- data.csv
- type: task
  explain: Print the space-separated field 1 of access.log
  code: cut -d' ' -f1 access.log
- type: task
  explain: Print the colon-separated field 1 of /etc/passwd in alphabetical order
  code: 'cut -d: -f1 /etc/passwd | sort'
- type: task
  explain: List the distinct values of the comma-separated field 3 of data.csv, in order
  code: cut -d, -f3 data.csv | sort -u
  also: ['cut -d, -f3 data.csv | sort | uniq']
- type: task
  explain: Count how often each value occurs in the comma-separated field 4 of data.csv
  code: cut -d, -f4 data.csv | sort | uniq -c
- type: task
  explain: Print every comma-separated field of data.csv except field 1
  code: cut -d, -f1 --complement data.csv
  also:
    - cut -d, -f2- data.csv
- type: task
  explain: List the distinct values of the space-separated field 1 of access.log, in order
  code: cut -d' ' -f1 access.log | sort -u
- type: task
  explain: Save the colon-separated fields 1 and 7 of /etc/passwd as shells.txt
  code: "cut -d: -f1,7 /etc/passwd > shells.txt"
- type: task
  explain: Count the distinct values of the comma-separated field 4 of data.csv
  code: cut -d, -f4 data.csv | sort -u | wc -l
