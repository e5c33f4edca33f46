name: zdiff
category: archives-backup
level: Intermediate
tier: 3
summary: Compare files line by line even when they are gzipped
keywords: [compressed differences, compare gz, rotated logs, changes between backups, diff archives]
syntax: zdiff [OPTION]... FILE1 [FILE2]
description: >-
  Expands either file as needed and passes both to diff, along with any options. Nothing on disk
  changes.
package: gzip
flags:
- {flag: -u, meaning: 'Use the unified layout, with three lines of context'}
- {flag: -q, meaning: Say only whether the files are different}
- {flag: -w, meaning: Disregard all spaces and tabs}
examples:
- code: zdiff logs/old.log.gz logs/mon.log
  explain: Show how the contents of logs/old.log.gz differ from logs/mon.log
- code: zdiff monday.sql.gz tuesday.sql.gz
  explain: Show how the contents of monday.sql.gz and tuesday.sql.gz differ
- code: zdiff data.csv.gz
  explain: Compare data.csv.gz with the uncompressed file of the same name
  also:
  - zdiff data.csv.gz data.csv
tips:
- Two .gz files of the same text often differ in their stored timestamp, so checksums mislead where this does not.
related: [diff, zcat, zgrep]
twins: [diff]
