title: Copying and moving
commands:
- name: cp
  purpose: Makes a second copy.
  keyFlags: -r, -a, -i
  pickWhen: It is a one-off copy on the same machine.
- name: mv
  purpose: Renames or relocates, leaving nothing behind.
  keyFlags: -i, -n
  pickWhen: You want only one of it in the end.
- name: rsync
  purpose: Copies only what has changed.
  keyFlags: -a, -n, --delete
  pickWhen: The copy is large, remote or repeated.
- name: install
  purpose: Copies and sets the mode and owner.
  keyFlags: -m, -o, -D
  pickWhen: You are putting a program or configuration file in place.
