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
- type: task
  explain: Compress access.log as tightly as possible and keep the original
  code: gzip -9k access.log
- type: task
  explain: Print the contents of logs/old.log.gz, leaving the file compressed
  code: gzip -dc logs/old.log.gz
- type: task
  explain: Decompress every compressed file under logs
  code: gzip -dr logs
- type: task
  explain: Write a compressed copy of data.csv to saved.gz
  code: gzip -c data.csv > saved.gz
  also: [gzip < data.csv > saved.gz]
- type: task
  explain: Count the lines of logs/old.log.gz, leaving the file compressed
  code: gzip -dc logs/old.log.gz | wc -l
