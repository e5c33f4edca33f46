title: Who is using the bandwidth?
commands:
- name: iftop
  purpose: Ranks traffic by remote host.
  keyFlags: -i, -n, -P
  pickWhen: You want to know where the data goes.
- name: nethogs
  purpose: Ranks traffic by process.
  keyFlags: -d, -t
  pickWhen: You want to know which program sends it.
- name: nload
  purpose: Graphs an interface's total.
  keyFlags: -m, -u
  pickWhen: The overall rate is all that you need.
- name: vnstat
  purpose: Keeps totals over days and months.
  keyFlags: -d, -m
  pickWhen: You are watching a data allowance.
