name: type
category: bash-shell
level: Novice
tier: 1
summary: Tell whether a name is an alias, function, builtin or program
keywords: [what is this command, which one runs, show function definition, shadowed, resolve name,
  kind of command, all locations of an executable, 'builtin, keyword or alias', file that would be executed,
  is it an alias or a program]
syntax: type [-afptP] NAME...
description: >-
  Explains what the shell would do with a word used as a command. Because the shell itself answers,
  it sees the aliases, functions and builtins that which cannot.
package: bash
flags:
- {flag: -a, meaning: 'Show every meaning of the name, in order of priority'}
- {flag: -t, meaning: 'Answer with one word, such as builtin or file'}
- {flag: -p, meaning: 'Print the path, but only if a program is what would run'}
- {flag: -P, meaning: Print the path of the program even when something hides it}
- {flag: -f, meaning: Leave functions out of the search}
examples:
- code: type cd
  explain: Ask the shell what kind of command cd is
  also:
  - command -V cd
- code: type -a echo
  explain: Show every meaning that the name echo has
- code: type -t if
  explain: Say in one word what kind of thing if is
- code: type -P ls
  explain: Print the path of the ls program, ignoring any alias
  also:
  - which ls
tips:
- Given a function's name, it prints the whole definition.
related: [which, command, alias, hash, help]
twins: [which, command, whereis]
