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
