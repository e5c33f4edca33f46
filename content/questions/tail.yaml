- id: plus-count
  type: prints
  code: seq 5 | tail -n +2 | xargs
  answer: 2 3 4 5
  wrong: [3 4 5, 4 5, 1 2]
  explanation: +2 means start at line 2, so it skips one line and not two.
- id: last-bytes
  type: prints
  code: echo abcdef | tail -c 3
  answer: ef
  wrong: [def, cdef, abc]
  explanation: The line break that echo adds is one of the last three bytes.
- id: rotated-log
  type: mistake
  goal: keep following app.log after it is renamed and made anew
  code: tail -f app.log
  answer: It stays with the old file, where -F would not
  wrong:
    - It stops after ten new lines
    - It locks the file against renaming
    - It prints the whole file again on each change
  explanation: -f follows the file that was opened, and -F reopens the name.
