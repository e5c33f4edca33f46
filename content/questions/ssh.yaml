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
- type: task
  explain: Log in to 192.0.2.10 as bob on port 2200, with the key file deploy_key
  code: ssh -p 2200 -i deploy_key bob@192.0.2.10
- type: task
  explain: Run top on 192.0.2.10 as bob, forcing a terminal for it
  code: ssh -t bob@192.0.2.10 top
- type: task
  explain: Open a SOCKS proxy on local port 1080 through 192.0.2.10 as bob, running no remote command
  code: ssh -N -D 1080 bob@192.0.2.10
- type: task
  explain: Log in to 192.0.2.10 as bob on port 2222, printing debugging messages
  code: ssh -v -p 2222 bob@192.0.2.10
- type: task
  explain: Run uptime on 192.0.2.10 as bob, using port 2222 and the key file deploy_key
  code: ssh -p 2222 -i deploy_key bob@192.0.2.10 uptime
- type: task
  explain: Run df on 192.0.2.10 as bob, on port 2200, and save the result here as disks.txt
  code: ssh -p 2200 bob@192.0.2.10 df > disks.txt
