name: expand
category: text-processing
level: Intermediate
tier: 3
summary: Turn tabs into spaces
keywords: [untabify, indentation, tab width, replace tabs, soft tabs, tab stops, only leading tabs]
syntax: expand [OPTION]... [FILE]...
description: >-
  Replaces each tab with just enough spaces to reach the next tab stop, so that the text looks the
  same everywhere. Stops are eight columns apart by default.
package: coreutils
flags:
- {flag: '-t, --tabs', value: NUM, meaning: 'Put tab stops this far apart, or at the listed columns'}
- {flag: '-i, --initial', meaning: Convert only the tabs that indent a line}
examples:
- code: expand scores.tsv
  explain: Print scores.tsv with its tabs turned into spaces
- code: expand -t 4 project/src/main.c
  explain: Print project/src/main.c with tabs turned into spaces, at stops 4 apart
- code: expand -i -t 2 backup.sh
  explain: Print backup.sh with only leading tabs turned into spaces, at stops 2 apart
tips:
- Keep it away from Makefiles, whose recipes must begin with a real tab.
related: [unexpand, tr, column]
