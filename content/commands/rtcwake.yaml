name: rtcwake
category: system-administration
level: Advanced
tier: 3
summary: Put the machine to sleep and wake it at a set time
keywords: [wake alarm, suspend, auto power on, timed wake, hibernate]
syntax: rtcwake [-m MODE] -s SECONDS | --date TIME
description: >-
  Sets an alarm in the hardware clock and then suspends or turns off the machine.
package: util-linux
flags:
  - flag: -m, --mode
    value: MODE
    meaning: Choose the state, such as mem, disk, off or no
  - flag: -s, --seconds
    value: SECONDS
    meaning: Wake after this long
  - flag: --date
    value: TIME
    meaning: Wake at this moment
examples:
  - code: sudo rtcwake -m mem -s 600
    explain: Suspend in mem mode and wake after 600 seconds
    destructive: true
  - code: sudo rtcwake -m no --date +2hours
    explain: Set a wake alarm for +2hours with mode no, staying awake
  - code: sudo rtcwake -m show
    explain: Print the current wake alarm with mode show
tips:
  - Try a one-minute alarm first, since not all firmware can wake from every state.
related: [hwclock, shutdown, at]
