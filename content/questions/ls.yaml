- id: one-a-line
  type: prints
  code: |-
    mkdir d; touch d/{a,b,.c}
    ls -a d | wc -l
  answer: '5'
  wrong: ['3', '2', '1']
  explanation: Into a pipe ls prints one name a line, and -a adds . and .. as well as the hidden file.
- id: total-line
  type: prints
  code: |-
    mkdir d; touch d/{a,b}
    ls -l d | wc -l
  answer: '3'
  wrong: ['2', '4', '5']
  explanation: A directory's long listing begins with a "total" line.
- id: directory-itself
  type: mistake
  goal: show the permissions of the directory docs itself
  code: ls -l docs
  answer: It needs -d
  wrong: [It needs -p, It needs -R, It needs -i]
  explanation: Given a directory ls lists what is inside, and -d makes it describe the directory.
- id: newest-last
  type: mistake
  goal: list files by time with the newest at the bottom
  code: ls -ltR
  answer: Reversing takes a small r
  wrong:
    - Sorting by time takes a capital T
    - -t has to come before -l
    - -l cancels any sorting
  explanation: -R descends into subdirectories, and -r is the one that reverses the order.
