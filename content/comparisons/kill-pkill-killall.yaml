title: Stopping a process
commands:
  - name: kill
    purpose: Signals the IDs or jobs that you name.
    keyFlags: -s, -9, -l
    pickWhen: Exactly one process must go and you know which.
  - name: pkill
    purpose: Signals everything that matches a pattern.
    keyFlags: -f, -u, -x, -n
    pickWhen: You know part of the name or command line.
  - name: killall
    purpose: Signals every copy of an exactly named program.
    keyFlags: -i, -w, -o
    pickWhen: You want all instances gone without hitting similar names.
