- id: clears
  type: mistake
  goal: show the last 20 commands
  code: history -c 20
  answer: That flag clears the list
  wrong:
    - That flag counts the commands
    - That flag runs command 20 again
    - That flag shows the first 20
  explanation: Give just the number, as in history 20.
