title: Finding hosts on your own network
commands:
- name: nmap
  purpose: Finds hosts, ports and service versions.
  keyFlags: -sn, -p, -sV
  pickWhen: You want detail about each machine.
- name: arp-scan
  purpose: Lists every device on the local segment.
  keyFlags: -l, -I
  pickWhen: Devices ignore ping, or you want their makers.
- name: fping
  purpose: Pings a list of hosts together.
  keyFlags: -a, -g, -u
  pickWhen: A script needs to know which are up.
- name: masscan
  purpose: Sweeps huge ranges for a few ports.
  keyFlags: -p, --rate
  pickWhen: You have permission to inventory a very large network.
