- id: redirection
  type: mistake
  goal: add a line to /etc/hosts as an ordinary user with sudo rights
  code: sudo echo '192.0.2.5 db' >> /etc/hosts
  answer: Your own shell opens the file, not root
  wrong:
    - The text has to be in double quotes
    - sudo refuses to run a program as simple as echo
    - '>> wipes the earlier lines first'
  explanation: The shell sets up >> before sudo starts, so pipe the text into sudo tee -a /etc/hosts.
- id: only-first-command
  type: mistake
  goal: refresh the package lists and then upgrade, as an ordinary user
  code: sudo apt update && apt upgrade
  answer: The second command runs without root's rights
  wrong:
    - The two steps are in the wrong order
    - '&& starts both commands at once'
    - The second command is skipped whenever the first succeeds
  explanation: sudo covers one command, and && starts another that needs its own.
- id: cd
  type: mistake
  goal: move your shell into /root
  code: sudo cd /root
  answer: cd is part of the shell, not a program
  wrong:
    - The path needs a slash at its end
    - sudo needs -u root before it can act as root
    - The path should be /home/root
  explanation: sudo can start only programs, and none can move your shell, so open a root shell with sudo -i.
