title: Seeing what is running
commands:
  - name: ps
    purpose: Prints the process list once.
    keyFlags: -e, -f, -o, --sort
    pickWhen: You want output to filter, save or use in a script.
  - name: top
    purpose: Refreshes the busiest processes live.
    keyFlags: -o, -u, -d, -b
    pickWhen: A machine is slow and you cannot install anything.
  - name: htop
    purpose: Lets you scroll, search and signal processes.
    keyFlags: -t, -u, -s
    pickWhen: You are exploring by hand and want to act on what you find.
