name: builtin
category: bash-shell
level: Expert
tier: 3
summary: Run the shell's own version of a name that a function hides
keywords: [wrap cd, override, bypass function, internal command, avoid recursion]
syntax: builtin NAME [ARGUMENT]...
description: >-
  Calls a command that is part of the shell, and never a function or program. You need it when you
  wrap cd or the like in a function of the same name.
package: bash
examples:
- code: builtin cd /tmp
  explain: Go to /tmp with the shell's own cd, skipping any function
  also:
  - command cd /tmp
- code: builtin echo hello
  explain: Print hello with the shell's own echo, skipping any function
  also:
  - command echo hello
- code: cd() { builtin cd "$@" && ls; }
  explain: Define a cd function that calls the shell's own cd with all arguments and, on success, ls
tips:
- It fails for anything that lives on disk, such as ls. Use command for those.
related: [command, type, function]
twins: [command]
