- id: reverse
  type: mistake
  goal: find the name that belongs to an address
  code: dig 192.0.2.10
  answer: It needs -x
  wrong:
    - It needs -r
    - It needs +short
    - It needs an @ before the address
  explanation: Without -x, dig looks the digits up as if they were a name.
- type: task
  explain: Look up the TXT records of example.com, printing only their values
  code: dig +short example.com TXT
  also: [dig +short TXT example.com, dig +short -t TXT example.com]
- type: task
  explain: Look up the name that belongs to 192.0.2.10, printing only the name
  code: dig +short -x 192.0.2.10
