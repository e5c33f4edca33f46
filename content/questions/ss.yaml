- id: not-listening
  type: mistake
  goal: list the TCP ports that are waiting for connections
  code: ss -tn
  answer: It needs -l
  wrong: [It needs -p, It needs -u, It needs -w]
  explanation: ss leaves out listening sockets unless it has -l or -a.
- type: task
  explain: List the listening UDP sockets with numeric ports
  code: ss -uln
- type: task
  explain: List the listening Unix domain sockets
  code: ss -xl
- type: task
  explain: List the listening TCP sockets for IPv4 only, with the process behind each
  code: sudo ss -4tlp
