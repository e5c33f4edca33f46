- id: drops-unpaired
  type: prints
  code: join <(printf '1 a\n2 b\n') <(echo 2 x)
  answer: 2 b x
  wrong: [2 b 2 x, 1 a x, 2 x b]
  explanation: join prints the shared key once, then the rest of each line, and drops lines with no partner.
