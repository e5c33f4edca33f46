title: Text editors
commands:
- name: nano
  purpose: Types like a notepad, with its keys on screen.
  keyFlags: -l, -B
  pickWhen: You need to change a file now, with nothing to learn first.
- name: vim
  purpose: Edits through modes and short commands.
  keyFlags: -R, -d, -O
  pickWhen: You edit every day and will invest in speed.
- name: vi
  purpose: Offers the basic modal editor found everywhere.
  keyFlags: -R, -r
  pickWhen: The server has nothing else.
- name: emacs
  purpose: Provides an editor that you can reprogram.
  keyFlags: -nw, -Q
  pickWhen: You want one environment for code, notes and more.
