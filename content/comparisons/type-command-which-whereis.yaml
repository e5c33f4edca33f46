title: What will this name run?
commands:
- name: type
  purpose: Says whether it is an alias, function, builtin or program.
  keyFlags: -a, -t
  pickWhen: A command is not behaving as you expect.
- name: command
  purpose: Checks portably that a name can be run.
  keyFlags: -v, -V
  pickWhen: A script must test for a tool that it needs.
- name: which
  purpose: Prints the first matching program in PATH.
  keyFlags: -a
  pickWhen: You just want a program's path.
- name: whereis
  purpose: Lists a program's binary and manual.
  keyFlags: -b, -m
  pickWhen: It may be installed outside your PATH.
