- id: hides-failure
  type: prints
  code: |-
    f() { local x=$(false); echo -n $?
      y=$(false); echo $?; }; f
  answer: '01'
  wrong: ['11', '00', '10']
  explanation: The status after the first line is that of local itself, which hides the failure inside it.
