- id: expanded-when-set
  type: prints
  code: x=1; trap "echo $x" EXIT; x=2
  answer: '1'
  wrong: ['2', $x, echo 1]
  explanation: Double quotes expand $x when the trap is set, and single quotes would wait until it fires.
