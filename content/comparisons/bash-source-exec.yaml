title: Running a script
commands:
- name: bash
  purpose: Runs it in a new shell, then comes back.
  keyFlags: -x, -e
  pickWhen: The script should leave your own shell untouched.
- name: source
  purpose: Runs it inside the current shell.
  keyFlags: none
  pickWhen: You want to keep its variables, aliases or directory.
- name: exec
  purpose: Replaces the current shell with it.
  keyFlags: -a, -c
  pickWhen: It is the last thing that a wrapper has to do.
