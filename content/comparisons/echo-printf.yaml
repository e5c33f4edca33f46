title: Printing text
commands:
- name: echo
  purpose: Prints its arguments and a line break.
  keyFlags: -n, -e
  pickWhen: It is a simple message.
- name: printf
  purpose: Prints values through a format.
  keyFlags: -v
  pickWhen: You need padding, decimals or the same result in every shell.
