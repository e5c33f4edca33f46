name: sdiff
category: text-processing
level: Advanced
tier: 3
summary: Compare two files in columns and merge them by hand
keywords: [side by side, interactive merge, left or right, differences, two columns]
syntax: sdiff [OPTION]... FILE1 FILE2
description: >-
  Shows two files next to each other, with | for a changed line and < or > for a line on one side
  only. Given an output file, it asks you which side to keep at each difference.
package: diffutils
flags:
- {flag: '-s, --suppress-common-lines', meaning: Hide the lines that are the same}
- {flag: '-w, --width', value: NUM, meaning: Use this many columns in all}
- {flag: '-o, --output', value: FILE, meaning: Merge interactively into this file}
examples:
- code: sdiff old.txt new.txt
  explain: Show old.txt and new.txt side by side with differences marked
  also:
  - diff -y old.txt new.txt
- code: sdiff -s old.txt new.txt
  explain: Show only the differing lines of old.txt and new.txt side by side
- code: sdiff -o merged.txt old.txt new.txt
  explain: Merge old.txt and new.txt interactively into merged.txt
tips:
- It assumes 130 columns. On a small screen give -w "$COLUMNS".
related: [diff, diff3, vim, comm]
twins: [diff]
