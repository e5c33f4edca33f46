title: One command, many inputs
commands:
- name: xargs
  purpose: Packs piped words into argument lists.
  keyFlags: -0, -n, -I, -P
  pickWhen: Another command is printing the items.
- name: find
  purpose: Runs a command on the files that it matches.
  keyFlags: -exec, -print0
  pickWhen: The items are files, and their names may hold spaces.
- name: parallel
  purpose: Spreads jobs over cores and keeps their output apart.
  keyFlags: -j, -k
  pickWhen: Each job is slow and independent of the others.
