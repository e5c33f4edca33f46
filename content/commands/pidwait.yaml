name: pidwait
category: processes-monitoring
level: Advanced
tier: 3
summary: Block until the processes matching a pattern have ended
keywords: [wait for process, until finished, after it exits, chain jobs, run next when done]
syntax: pidwait [OPTION]... PATTERN
description: >-
  Waits for processes that your shell did not start, which the wait builtin cannot do.
package: procps
flags:
  - flag: -f, --full
    meaning: Match against the whole command line
  - flag: -x, --exact
    meaning: Require the entire name to match
  - flag: -u, --euid
    value: USER
    meaning: Consider only this user's processes
examples:
  - code: pidwait rsync
    explain: Wait until all processes matching rsync have ended
  - code: pidwait -f backup.sh
    explain: Wait for processes with backup.sh anywhere in their command line
  - code: pidwait -u bob make
    explain: Wait for the make processes of the user bob
tips:
  - It fails at once when nothing matches, so follow it with a semicolon, not &&, if the next step
    must run either way.
related: [pgrep, pkill, wait]
twins: [wait]
