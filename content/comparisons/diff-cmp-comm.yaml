title: Comparing two files
commands:
- name: diff
  purpose: Lists the edits between two texts.
  keyFlags: -u, -r, -y
  pickWhen: You want to see what changed.
- name: cmp
  purpose: Finds the first differing byte.
  keyFlags: -s, -l
  pickWhen: The files are binary, or yes or no is enough.
- name: comm
  purpose: Sorts lines into shared and unshared.
  keyFlags: -1, -2, -3
  pickWhen: The files are sorted lists and you want their overlap.
