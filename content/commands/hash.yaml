name: hash
category: bash-shell
level: Advanced
tier: 3
summary: Show or clear the shell's memory of where programs are
keywords: [path cache, rehash, old version still runs, command moved, remembered locations]
syntax: hash [-lr] [-dt] [NAME]...
description: >-
  Bash searches PATH once for each program and remembers the answer. This shows that table, or wipes
  it when a program has moved.
package: bash
flags:
- {flag: -r, meaning: Forget all remembered locations}
- {flag: -d, meaning: Forget the locations of the given names}
- {flag: -t, meaning: Print the remembered location of each name}
- {flag: -l, meaning: List the table as commands that would rebuild it}
examples:
- code: hash
  explain: List the remembered programs and how often each was used
- code: hash -r
  explain: Forget where all programs were found
- code: hash -d python3
  explain: Forget where python3 was found
tips:
- '"No such file or directory" at a program''s old path, just after you reinstalled it, is cured by -r.'
related: [type, which, command]
