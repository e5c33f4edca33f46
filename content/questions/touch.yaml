- id: keeps-contents
  type: prints
  code: echo hi >f; touch f; wc -c <f
  answer: '3'
  wrong: ['0', '2', '1']
  explanation: touch changes only the times of an existing file, which still holds two letters and a line break.
