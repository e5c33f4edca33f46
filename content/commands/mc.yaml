name: mc
category: basic-linux
level: Novice
tier: 3
summary: Manage files in the two-panel Midnight Commander
keywords: [file manager, browse folders, text interface, norton commander, explorer]
syntax: mc [OPTION]... [DIR1 [DIR2]]
description: >-
  Shows two directories side by side. Tab swaps between them, F5 copies across, F6 moves, F8 deletes
  and F10 quits. Archives open as though they were directories.
package: mc
flags:
- {flag: '-b, --nocolor', meaning: Use black and white}
- {flag: '-d, --nomouse', meaning: Turn off mouse support}
- {flag: '-v, --view', value: FILE, meaning: Open this file in the built-in viewer}
- {flag: '-e, --edit', value: FILE, meaning: Open this file in the built-in editor}
examples:
- code: mc
  explain: Start the two-panel file manager
- code: mc project backups
  explain: Start the file manager with project in one panel and backups in the other
- code: mc -v app.log
  explain: Open app.log in the file manager's viewer
tips:
- 'With no function keys, press Esc and then the digit: Esc 0 is F10.'
related: [ls, cp, mv, tree]
