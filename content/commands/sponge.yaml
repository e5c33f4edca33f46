name: sponge
category: text-processing
level: Advanced
tier: 3
summary: Soak up all input before writing it to a file
keywords: [edit in place, same file in and out, overwrite input, pipeline, buffer]
syntax: sponge [-a] [FILE]
description: >-
  Waits for the end of its input and only then opens the output. That lets a pipeline write back to
  the file it reads, which > would have emptied first.
package: moreutils
flags:
- {flag: -a, meaning: Add to the file's contents instead of replacing them}
examples:
- code: sort names.txt | sponge names.txt
  explain: Sort names.txt and write the result back once it has all been read
  also:
  - sort -o names.txt names.txt
  destructive: true
- code: grep -v INFO app.log | sponge app.log
  explain: Filter the lines containing INFO out of app.log and write the rest back
  destructive: true
- code: jq . users.json | sponge users.json
  explain: Pretty-print users.json with jq and write it back to the same file
  destructive: true
tips:
- If the command before it fails and prints nothing, your file is replaced with nothing.
related: [tee, sed, sort]
twins: [tee]
