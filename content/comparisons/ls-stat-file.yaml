title: Learning about a file
commands:
- name: ls
  purpose: Shows the main facts about many files.
  keyFlags: -l, -h, -t
  pickWhen: You are looking over a directory.
- name: stat
  purpose: Shows all the metadata of a file.
  keyFlags: -c, -L
  pickWhen: You need exact times, an octal mode or one value for a script.
- name: file
  purpose: Identifies the format from the contents.
  keyFlags: -b, -i
  pickWhen: The extension is missing or suspect.
