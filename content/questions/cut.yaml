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
