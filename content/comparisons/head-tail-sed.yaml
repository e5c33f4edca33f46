title: Part of a file
commands:
- name: head
  purpose: Keeps the first lines.
  keyFlags: -n, -c
  pickWhen: You want the heading row or the top few results.
- name: tail
  purpose: Keeps the last lines, and can follow new ones.
  keyFlags: -n, -f, -F
  pickWhen: You want the latest entries of a log.
- name: sed
  purpose: Prints any range of lines.
  keyFlags: -n, -e
  pickWhen: The part you want is in the middle.
