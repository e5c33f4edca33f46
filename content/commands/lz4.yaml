name: lz4
category: archives-backup
level: Advanced
tier: 3
summary: Compress with speed put far ahead of size
keywords: [fastest compression, low cpu, real time, decompress, stream]
syntax: lz4 [OPTION]... [INPUT [OUTPUT]]
description: >-
  Shrinks data only modestly, but often faster than a disk can write it. Use it in the middle of a
  pipeline where a stronger format would be the bottleneck.
package: lz4
flags:
- {flag: '-d, --decompress', meaning: Expand instead of compressing}
- {flag: '-c, --stdout', meaning: Send the result to standard output}
- {flag: '-m, --multiple', meaning: Treat every name as an input}
- {flag: --rm, meaning: Delete the source once it has succeeded}
examples:
- code: lz4 access.log access.log.lz4
  explain: Compress access.log at top speed into access.log.lz4
- code: lz4 -d access.log.lz4 restored.log
  explain: Decompress access.log.lz4 into restored.log
- code: lz4 -m logs/*.log
  explain: Compress each .log file in logs separately at top speed
tips:
- A second name is the output. Add -m before you use a wildcard.
related: [zstd, gzip, tar]
twins: [zstd]
