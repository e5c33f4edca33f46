- id: keeps-environment
  type: mistake
  goal: become bob, in his home and with his login settings
  code: su bob
  answer: It lacks the - that starts a login shell
  wrong:
    - The name has to follow -u
    - su switches to root and to nobody else
    - It lacks the -c that changes directory
  explanation: Plain su keeps your directory and most of your environment, while su - bob starts afresh as he would.
