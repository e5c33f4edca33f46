name: vi
category: basic-linux
level: Intermediate
tier: 2
summary: Edit text with the classic editor that every Unix has
keywords: [visual editor, modal, rescue system, minimal editor, modify file, open a file to edit,
  text editor]
syntax: vi [OPTION]... [FILE]...
description: >-
  The standard screen editor, on Debian a cut-down build of Vim. Know enough of it for a server that
  has nothing else: i to type, Esc to stop, :wq to save and :q! to give up.
package: vim-common
flags:
- {flag: -R, meaning: Open for reading only}
- {flag: -r, meaning: Recover unsaved work after a crash}
- {flag: -c, value: COMMAND, meaning: Run this editor command after loading}
examples:
- code: vi config.ini
  explain: Open config.ini in the classic Unix editor
- code: vi + app.log
  explain: Open app.log at its last line in the classic Unix editor
- code: vi -r notes.txt
  explain: Recover an interrupted edit of notes.txt in the classic Unix editor
tips:
- If the arrow keys insert letters, press Esc and move with h, j, k and l.
related: [vim, nano, ed]
twins: [vim, nano, emacs, ed]
