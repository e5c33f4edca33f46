- id: trailing-slash
  type: prints
  code: dirname /var/log/ app.log | xargs
  answer: /var .
  wrong: [/var/log ., /var/log /var/log, /var app.log]
  explanation: dirname ignores a trailing slash and drops the last name, and a bare name lies in the current directory.
