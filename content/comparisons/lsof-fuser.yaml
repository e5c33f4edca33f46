title: Who is using this file or port?
commands:
  - name: lsof
    purpose: Lists open files and sockets in detail.
    keyFlags: -i, -p, -u, +D
    pickWhen: You want to explore from a process, user, port or folder.
  - name: fuser
    purpose: Names the processes on one resource.
    keyFlags: -v, -m, -k
    pickWhen: You want to free a port or mount in one step.
