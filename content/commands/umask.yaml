name: umask
category: filesystem-permissions
level: Intermediate
tier: 1
summary: Set which permissions new files are created without
keywords: [default permissions, creation mask, '022', private by default, new file mode,
  show the current mask, symbolic or octal mask, restrict permissions of newly created files]
syntax: umask [-p] [-S] [MODE]
description: >-
  Holds the permission bits that are taken away from everything you create. Files start from 666 and
  directories from 777, so the usual 022 gives 644 and 755.
package: bash
flags:
- {flag: -S, meaning: 'Show the permissions that are allowed, in letters'}
- {flag: -p, meaning: Print the mask as a command that would restore it}
examples:
- code: umask
  explain: Show the current file creation mask in octal
- code: umask -S
  explain: Show in letters which permissions new files may get
- code: umask 077
  explain: Make new files and directories private to you
  also:
  - umask 0077
  - umask u=rwx,g=,o=
- code: umask 002
  explain: Withhold only write permission for others from new files
  also:
  - umask 0002
tips:
- It never changes existing files, and lasts only for this shell and what it starts.
related: [chmod, stat, setfacl]
