name: ltrace
category: processes-monitoring
level: Expert
tier: 3
summary: Trace a program's calls into shared libraries
keywords: [library calls, libc, malloc, function trace, debug]
syntax: ltrace [OPTION]... COMMAND | -p PID
description: >-
  Shows the library functions that a program calls, with their arguments: one level above system
  calls.
package: ltrace
flags:
  - flag: -c
    meaning: Print only counts and times for each function
  - flag: -e
    value: FILTER
    meaning: Show only the matching functions
  - flag: -p
    value: PID
    meaning: Join a running process
  - flag: -S
    meaning: Show system calls too
examples:
  - code: ltrace ls
    explain: Show the library calls made by ls
  - code: ltrace -c ls
    explain: Summarise how often ls calls each library function
  - code: ltrace -e malloc ls
    explain: Show only the malloc library calls of ls
tips:
  - A statically linked program has no shared library calls to intercept, so the trace stays empty.
related: [ldd, gdb, strace]
twins: [strace]
