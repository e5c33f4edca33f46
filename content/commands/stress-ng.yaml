name: stress-ng
category: processes-monitoring
level: Advanced
tier: 3
summary: Put artificial load on the CPU, memory or disks
keywords: [stress test, burn in, generate load, overheating, stability]
syntax: stress-ng [OPTION]...
description: >-
  Starts workers that keep chosen parts of the machine busy, to test cooling, alerts or behaviour
  under pressure.
package: stress-ng
flags:
  - flag: -c, --cpu
    value: WORKERS
    meaning: Start this many processor workers
  - flag: -m, --vm
    value: WORKERS
    meaning: Start this many memory workers
  - flag: --vm-bytes
    value: SIZE
    meaning: Set how much memory is exercised
  - flag: -d, --hdd
    value: WORKERS
    meaning: Start this many disk writers
  - flag: -t, --timeout
    value: TIME
    meaning: Stop after this long
examples:
  - code: stress-ng --cpu 4 --timeout 60s
    explain: Load the processor with 4 workers for 60s
    destructive: true
  - code: stress-ng --vm 1 --vm-bytes 1G --timeout 30s
    explain: Exercise 1G of memory with 1 worker for 30s
    destructive: true
  - code: stress-ng --hdd 2 --timeout 20s
    explain: Load the disk with 2 writers for 20s
    destructive: true
tips:
  - Always give a time limit; the default is a whole day.
related: [sensors, top, fio]
