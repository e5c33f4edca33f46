title: Taking a path apart
commands:
- name: basename
  purpose: Keeps the last part.
  keyFlags: -s, -a
  pickWhen: You want the file's name, perhaps without its extension.
- name: dirname
  purpose: Keeps all but the last part.
  keyFlags: -z
  pickWhen: You want the directory that holds the file.
- name: realpath
  purpose: Resolves the whole path from the root.
  keyFlags: -e, --relative-to
  pickWhen: The path must still work after a change of directory.
- name: readlink
  purpose: Shows what a symbolic link holds.
  keyFlags: -f, -e
  pickWhen: You want to know where one link points.
