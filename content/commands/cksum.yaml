name: cksum
category: text-processing
level: Intermediate
tier: 3
summary: Print a CRC and byte count, or a digest of your choice
keywords: [crc32, checksum, transfer errors, hash algorithm, posix]
syntax: cksum [OPTION]... [FILE]...
description: >-
  By default gives the quick POSIX check value and the size, enough to spot a damaged transfer.
  Recent versions can also produce MD5, SHA and BLAKE2 digests.
package: coreutils
flags:
- {flag: '-a, --algorithm', value: TYPE, meaning: Use this kind of digest}
- {flag: '-c, --check', meaning: Verify the files named in a saved list of digests}
- {flag: --untagged, meaning: Leave the algorithm's name out of the result}
examples:
- code: cksum notes.txt
  explain: Print the CRC and size of notes.txt
- code: cksum old.txt new.txt
  explain: Print the CRCs and sizes of old.txt and new.txt
- code: cksum -a sha256 data.csv
  explain: Print a tagged digest of data.csv with the algorithm sha256
  also:
  - sha256sum --tag data.csv
tips:
- Its CRC is not the CRC-32 used by zip and gzip, so those numbers will never agree.
related: [md5sum, sha256sum, cmp]
twins: [md5sum, sha256sum, sha1sum, sha512sum, b2sum]
