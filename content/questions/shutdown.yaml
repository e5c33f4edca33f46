- id: minutes
  type: mistake
  goal: restart the machine in 30 seconds
  code: sudo shutdown -r +30
  answer: The delay is counted in minutes
  wrong:
    - The delay is counted in hours
    - -r powers off without restarting
    - The delay has to follow -t
  explanation: shutdown counts in minutes, so this waits half an hour.
