- id: never-returns
  type: prints
  code: echo -n A; exec echo -n B; echo C
  answer: AB
  wrong: [ABC, AC, A]
  explanation: exec replaces the shell with the command, so nothing is left to run the next one.
