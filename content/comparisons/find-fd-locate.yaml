title: Finding files
commands:
- name: find
  purpose: Walks the disk, testing name, size, age and more.
  keyFlags: -name, -type, -mtime, -exec
  pickWhen: You need exact conditions, or to act on the results.
- name: fd
  purpose: Matches names with short syntax, skipping ignored files.
  keyFlags: -e, -t, -H
  pickWhen: You are hunting through a project by hand.
- name: locate
  purpose: Looks names up in a daily index.
  keyFlags: -i, -b, -c
  pickWhen: The file could be anywhere and is not brand new.
