title: Keeping work alive after you disconnect
commands:
- name: tmux
  purpose: Keeps whole sessions, with windows and panes.
  keyFlags: new -s, attach -t, ls
  pickWhen: You will want to come back and carry on typing.
- name: screen
  purpose: Keeps whole sessions, and talks to serial ports.
  keyFlags: -S, -r, -ls
  pickWhen: It is what the server already has.
- name: nohup
  purpose: Starts one command immune to hangups.
  keyFlags: none
  pickWhen: The job needs no input and a log of its output is enough.
- name: disown
  purpose: Releases a job that is already running.
  keyFlags: -h, -a
  pickWhen: You did not plan ahead.
