- id: not-listening
  type: mistake
  goal: list the TCP ports that are waiting for connections
  code: ss -tn
  answer: It needs -l
  wrong: [It needs -p, It needs -u, It needs -w]
  explanation: ss leaves out listening sockets unless it has -l or -a.
