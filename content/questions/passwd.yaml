- id: whose-password
  type: mistake
  goal: change alice's password, while logged in as alice
  code: sudo passwd
  answer: It changes root's password
  wrong:
    - It changes the password of every account
    - It only shows when the password expires
    - It needs the new password as an argument
  explanation: With no name passwd acts on the user who runs it, and under sudo that is root.
