name: lslocks
category: processes-monitoring
level: Advanced
tier: 3
summary: List the file locks that are currently held
keywords: [locked file, who holds lock, could not get lock, blocked, deadlock]
syntax: lslocks [OPTION]...
description: >-
  Shows each lock with its file and holder, which explains a program that sits waiting for another.
package: util-linux
flags:
  - flag: -p, --pid
    value: PID
    meaning: Show only this process's locks
  - flag: -u, --notruncate
    meaning: Keep long paths whole
  - flag: -o, --output
    value: COLUMNS
    meaning: Choose the columns
examples:
  - code: sudo lslocks
    explain: List all file locks on the system
  - code: lslocks -p 1234
    explain: List the file locks of process 1234
  - code: lslocks -u
    explain: List file locks without shortening their paths
tips:
  - A star after the mode marks a process that is waiting for the lock, not holding it.
related: [flock, fuser, lsof]
twins: [lsof]
