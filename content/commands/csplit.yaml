name: csplit
category: text-processing
level: Advanced
tier: 3
summary: Cut a file into pieces wherever a pattern matches
keywords: [split by regex, sections, chapters, divide at marker, split at line number]
syntax: csplit [OPTION]... FILE PATTERN...
description: >-
  Starts a new output file at each line that you describe, by number or /pattern/. The pieces are
  called xx00, xx01 and so on.
package: coreutils
flags:
- {flag: '-f, --prefix', value: PREFIX, meaning: Start the names with this text}
- {flag: '-z, --elide-empty-files', meaning: Drop pieces that would be empty}
- {flag: '-s, --quiet, --silent', meaning: Do not print the sizes}
- {flag: '-k, --keep-files', meaning: Keep the pieces even after an error}
examples:
- code: csplit notes.txt 5
  explain: Cut notes.txt in two just before line 5
- code: csplit app.log /ERROR/ '{*}'
  explain: Cut app.log before every line that matches ERROR
- code: csplit -f part app.log /WARN/
  explain: Cut app.log before the first WARN, with names that start with part
tips:
- A pattern is used once. Follow it with '{*}' to repeat it to the end of the file.
related: [split, awk, sed]
twins: [split]
