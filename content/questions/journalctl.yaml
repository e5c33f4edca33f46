- id: previous-boot
  type: mistake
  goal: read the log of the boot before this one
  code: journalctl -b 1
  answer: It takes -1, since 1 is the oldest boot
  wrong:
    - It takes 0, since 1 is this boot
    - It takes 2, since 1 is this boot
    - It takes -p, since -b shows the last lines
  explanation: Positive numbers count from the start of the journal, and negative ones back from now.
