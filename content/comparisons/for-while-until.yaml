title: Loops
commands:
- name: for
  purpose: Runs once for each word of a list.
  keyFlags: none
  pickWhen: You know the items in advance, such as a set of files.
- name: while
  purpose: Runs as long as a command succeeds.
  keyFlags: none
  pickWhen: You are reading lines, or do not know how many turns it takes.
- name: until
  purpose: Runs as long as a command fails.
  keyFlags: none
  pickWhen: You are retrying, or waiting for something to appear.
