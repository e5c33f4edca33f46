name: dirs
category: bash-shell
level: Intermediate
tier: 3
summary: Show the stack of remembered directories
keywords: [directory stack, pushd list, saved folders, bookmarks, clear stack]
syntax: dirs [-clpv] [+N | -N]
description: >-
  Lists the places that pushd has saved, starting with the one you are in.
package: bash
flags:
- {flag: -v, meaning: 'Number the entries, one on each line'}
- {flag: -c, meaning: Empty the stack}
- {flag: -l, meaning: Write the home directory in full instead of as ~}
- {flag: -p, meaning: 'Put each entry on its own line, without numbers'}
examples:
- code: dirs
  explain: Show the directory stack on one line
- code: dirs -v
  explain: Show the directory stack as a numbered list
- code: dirs -c
  explain: Empty the directory stack
tips:
- 'The numbers work in paths: ~2 stands for entry 2.'
related: [pushd, popd, pwd]
