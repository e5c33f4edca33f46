name: lldb
category: development-git
level: Advanced
tier: 3
summary: Debug a program with the LLVM debugger
keywords: [debugger, breakpoint, llvm, backtrace, crash]
syntax: lldb [OPTION]... [PROGRAM] [-- ARG...]
description: >-
  The debugger that accompanies clang, with regular noun-verb commands and short forms that gdb
  users will recognise.
package: lldb
flags:
  - flag: -p, --attach-pid
    value: PID
    meaning: Join a running process
  - flag: -c, --core
    value: FILE
    meaning: Examine a crash dump
  - flag: -o, --one-line
    value: COMMAND
    meaning: Carry out this instruction after loading
examples:
  - code: lldb ./app
    explain: Open ./app in the LLVM debugger
  - code: lldb -p 1234
    explain: Attach the LLVM debugger to process 1234
  - code: lldb -c core ./app
    explain: Load the dump core of ./app in the LLVM debugger
tips:
  - Arguments for your program go after a double dash.
related: [clang, valgrind, gdb]
twins: [gdb]
