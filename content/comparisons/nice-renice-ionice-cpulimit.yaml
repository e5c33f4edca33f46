title: Making a job less greedy
commands:
  - name: nice
    purpose: Starts a command at another CPU priority.
    keyFlags: -n
    pickWhen: The job has not started yet.
  - name: renice
    purpose: Changes the CPU priority of a live process.
    keyFlags: -n, -p, -u
    pickWhen: It is already running and you cannot restart it.
  - name: ionice
    purpose: Changes its claim on the disk.
    keyFlags: -c, -n, -p
    pickWhen: The slowdown comes from reading and writing.
  - name: cpulimit
    purpose: Caps it at a share of the CPU.
    keyFlags: -l, -p, -e
    pickWhen: It must stay under a ceiling even on an idle machine.
