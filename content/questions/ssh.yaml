- id: port-after-colon
  type: mistake
  goal: log in on port 2222
  code: ssh bob@example.com:2222
  answer: The port has to be given with -p
  wrong:
    - The port has to be given with -P
    - The port has to follow a slash
    - The port has to follow a space
  explanation: ssh takes example.com:2222 for the host's name, so write ssh -p 2222.
- id: local-redirection
  type: mistake
  goal: save a listing in a file on the server
  code: ssh example.com ls /srv > list.txt
  answer: The file is written on your own machine
  wrong:
    - ls runs on your own machine
    - A remote command has to follow -c
    - ssh passes on only the first word of the command
  explanation: Your own shell handles >, unless the whole remote command is in quotes.
