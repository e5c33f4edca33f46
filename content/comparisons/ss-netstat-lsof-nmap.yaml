title: What is using this port?
commands:
- name: ss
  purpose: Lists sockets straight from the kernel.
  keyFlags: -t, -l, -p, -n
  pickWhen: You are on any current Linux.
- name: netstat
  purpose: Lists sockets in the traditional layout.
  keyFlags: -t, -l, -p, -r
  pickWhen: The system is old and has nothing newer.
- name: lsof
  purpose: Lists open files, sockets among them.
  keyFlags: -i, -p
  pickWhen: You also want to see what else the process has open.
- name: nmap
  purpose: Probes ports from the outside.
  keyFlags: -p, -sV
  pickWhen: You need to know what gets through the firewall.
