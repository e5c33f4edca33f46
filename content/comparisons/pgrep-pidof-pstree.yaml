title: Finding a process
commands:
  - name: pgrep
    purpose: Prints the IDs that match a pattern.
    keyFlags: -a, -f, -u
    pickWhen: You need to filter by owner, parent or arguments.
  - name: pidof
    purpose: Prints the IDs of one exact program name.
    keyFlags: -s, -x
    pickWhen: You want them on a single line for another command.
  - name: pstree
    purpose: Draws who started whom.
    keyFlags: -p, -a, -s
    pickWhen: You need the parent, not just the process.
