- id: replaces-original
  type: prints
  code: |-
    mkdir d; cd d; echo hi >a; echo hi >b
    gzip a b; echo *
  answer: a.gz b.gz
  wrong: [a a.gz b b.gz, a.gz, a b a.gz]
  explanation: gzip packs each file on its own and removes the original, unless it has -k.
- id: directory
  type: mistake
  goal: pack the directory logs into one file
  code: gzip -r logs
  answer: Each file is compressed separately
  wrong:
    - The archive's name has to come first
    - -r unpacks rather than packs
    - Only the top level of logs is packed
  explanation: gzip has no archive format, so use tar -czf logs.tar.gz logs.
