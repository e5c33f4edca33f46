title: Searching inside files
commands:
- name: grep
  purpose: Searches the files or the pipe that you give it.
  keyFlags: -r, -n, -F
  pickWhen: It must work on any machine.
- name: rg
  purpose: Searches a whole tree, skipping ignored files.
  keyFlags: -t, -g, --hidden
  pickWhen: You are working in a large repository.
- name: zgrep
  purpose: Searches gzipped files as they are.
  keyFlags: -i, -c
  pickWhen: The logs have been rotated and compressed.
