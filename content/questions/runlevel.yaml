- id: only-reports
  type: mistake
  difficulty: normal
  goal: switch the machine to its text-only multi-user mode
  code: sudo runlevel 3
  answer: It only reports the mode, and cannot change it
  wrong:
    - The number for that mode is 5
    - The number has to follow the -s flag
    - The change takes effect only after the next boot
  explanation: To change the mode, use systemctl isolate multi-user.target, or init 3 on older systems.
