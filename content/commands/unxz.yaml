name: unxz
category: archives-backup
level: Novice
tier: 3
summary: Restore an .xz file to its original form
keywords: [decompress xz, extract xz, uncompress, expand, lzma, decompress an xz file]
syntax: unxz [OPTION]... [FILE]...
description: >-
  Expands an .xz file and removes the compressed one. Disk images for small computers often come
  packed this way.
package: xz-utils
flags:
- {flag: '-k, --keep', meaning: Leave the compressed file in place}
- {flag: '-c, --stdout', meaning: Send the result to standard output}
- {flag: '-f, --force', meaning: Overwrite an existing output file}
- {flag: '-v, --verbose', meaning: Show progress}
examples:
- code: unxz backups/app.log.xz
  formerly: unxz disk.img.xz
  explain: Decompress backups/app.log.xz, replacing it with the plain file
  also:
  - xz -d backups/app.log.xz
- code: unxz -k backups/app.log.xz
  formerly: unxz -k disk.img.xz
  explain: Decompress backups/app.log.xz and keep the compressed file too
  also:
  - xz -dk backups/app.log.xz
- code: unxz -v backups/app.log.xz
  formerly: unxz -v disk.img.xz
  explain: Decompress backups/app.log.xz, showing progress
  also:
  - xz -dv backups/app.log.xz
tips:
- Run xz -l first. An image that is mostly empty can grow to many times its packed size.
related: [xz, xzcat, tar]
twins: [xz, xzcat]
