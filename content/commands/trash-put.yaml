name: trash-put
category: basic-linux
level: Novice
tier: 3
summary: Send files to the wastebasket so that they can be restored
aliases: [trash]
keywords: [recycle bin, safe delete, undo delete, recoverable, remove, throw a file away safely]
syntax: trash-put [OPTION]... FILE...
description: >-
  Moves files to the same wastebasket that the desktop uses, noting where each came from. Its
  companions trash-list, trash-restore and trash-empty do the rest.
package: trash-cli
flags:
- {flag: '-v, --verbose', meaning: Say where each file went}
- {flag: '-f, --force', meaning: Say nothing about missing files}
- {flag: --version, meaning: Print the release number}
examples:
- code: trash-put old.txt
  explain: Send old.txt to the wastebasket
- code: trash-put project/build
  explain: Send the directory project/build to the wastebasket
- code: trash-put -v logs/*.log
  explain: Send the .log files in logs to the wastebasket, reporting each
tips:
- No space is freed until you run trash-empty.
related: [rm, mv, shred]
twins: [rm]
