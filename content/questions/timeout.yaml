- id: own-status
  type: prints
  code: timeout 0.1 sleep 9; echo $?
  answer: '124'
  wrong: ['0', '1', '143']
  explanation: timeout exits with 124 when the limit ran out, so a script can tell that from a failure.
