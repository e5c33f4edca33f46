name: atop
category: processes-monitoring
level: Advanced
tier: 3
summary: Monitor system load and replay it process by process later
keywords: [history, what happened last night, performance log, bottleneck, record usage]
syntax: atop [OPTION]... [INTERVAL [SAMPLES]]
description: >-
  Shows which resource is under pressure and which processes are responsible. Its service also logs
  samples all day, so you can go back to the moment of a slowdown.
package: atop
flags:
  - flag: -r
    value: FILE
    meaning: Replay a recorded log
  - flag: -w
    value: FILE
    meaning: Record samples to a log
  - flag: -m
    meaning: Show memory columns
  - flag: -d
    meaning: Show disk columns
examples:
  - code: atop 5
    explain: Show system and process load, sampled every 5 seconds
  - code: atop -w load.raw 10 6
    explain: Record load to load.raw every 10 seconds, 6 times
  - code: atop -r load.raw
    explain: Replay the process load recorded in load.raw
tips:
  - In a replay, t steps forward one sample, T steps back and b jumps to a time.
related: [iotop, top, htop, sar, glances, btop]
twins: [top, htop, sar, glances, btop, nmon]
