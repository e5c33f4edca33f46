title: Checking a suspect disk
commands:
  - name: fsck
    purpose: Mends a filesystem's own records.
    keyFlags: -n, -y, -A
    pickWhen: Files or folders are corrupt after a crash.
  - name: smartctl
    purpose: Reads the drive's health counters.
    keyFlags: -H, -a, -t
    pickWhen: You suspect the hardware itself.
  - name: badblocks
    purpose: Tests every sector.
    keyFlags: -s, -n, -w
    pickWhen: You are proving a new or second-hand drive before use.
