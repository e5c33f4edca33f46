- id: renumbers
  type: prints
  code: set -- a b c d; shift 2; echo $1 $#
  answer: c 2
  wrong: [b 3, c 4, a 2]
  explanation: shift 2 drops the first two arguments, renumbers the rest and lowers the count.
