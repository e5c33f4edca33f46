name: cpulimit
category: processes-monitoring
level: Intermediate
tier: 3
summary: Cap a process at a percentage of CPU time
keywords: [throttle, limit cpu usage, slow down, fan noise, overheating]
syntax: cpulimit -l PERCENT -p PID | -e NAME | -- COMMAND
description: >-
  Holds a process under a set share of the processor by pausing and resuming it many times a second,
  even when the machine is otherwise idle.
package: cpulimit
flags:
  - flag: -l, --limit
    value: PERCENT
    meaning: Set the allowed share
  - flag: -p, --pid
    value: PID
    meaning: Pick the target by process ID
  - flag: -e, --exe
    value: NAME
    meaning: Pick the target by program name
  - flag: -b, --background
    meaning: Return to the prompt straight away
examples:
  - code: cpulimit -p 1234 -l 50
    explain: Hold process 1234 to 50 per cent CPU
  - code: cpulimit -e ffmpeg -l 25
    explain: Hold the program named ffmpeg to 25 per cent CPU
  - code: cpulimit -b -p 1234 -l 10
    explain: Hold process 1234 to 10 per cent CPU, working in the background
tips:
  - The percentage is of one core, so 200 allows two whole cores.
related: [systemd-run, nice, renice]
twins: [nice, renice]
