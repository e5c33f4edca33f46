- id: leaves-home
  type: mistake
  goal: delete bob along with his home directory
  code: sudo userdel bob
  answer: It needs -r to remove his files
  wrong:
    - It needs -d to remove his files
    - It needs -R to remove his files
    - It needs his home's path after his name
  explanation: userdel removes only the account, and -r takes the home directory and mail too.
