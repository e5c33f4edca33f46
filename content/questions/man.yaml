- id: section
  type: mistake
  goal: read about the layout of the file /etc/passwd
  code: man passwd
  answer: It opens the command's page, not section 5
  wrong:
    - It needs the file's full path
    - It needs -f to read about a file
    - That page opens only for root
  explanation: man shows the first section that has the name, so ask for man 5 passwd.
