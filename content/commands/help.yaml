name: help
category: bash-shell
level: Beginner
tier: 2
summary: Explain a command that is built into bash
keywords: [builtin documentation, usage, no manual entry, shell keywords, list builtins]
syntax: help [-dms] [PATTERN]...
description: >-
  Documents the commands that are part of the shell, such as cd, read and for. With no argument it
  lists them all.
package: bash
flags:
- {flag: -d, meaning: Give only a one-line description}
- {flag: -s, meaning: Give only the usage line}
- {flag: -m, meaning: Lay the text out like a manual page}
examples:
- code: help cd
  explain: Show bash's own documentation of cd
- code: help
  explain: List the commands built into bash
- code: help -s read
  explain: Show only the usage line of the builtin read
tips:
- Asking about test gives the full list of operators for square brackets.
related: [man, type, info]
twins: [man, info]
