name: source
category: bash-shell
level: Novice
tier: 1
summary: Run a file's commands in the current shell
aliases: [.]
keywords: [reload bashrc, load variables, dot command, include script, activate virtualenv,
  evaluate a file in this shell, execute commands from a file, activate a virtual environment]
syntax: source FILE [ARGUMENT]...
description: >-
  Reads a file as though you had typed it, so its variables, functions and changes of directory stay
  afterwards. The file need not be executable.
package: bash
examples:
- code: source ~/.bashrc
  explain: Reload ~/.bashrc into the current shell
  also:
  - . ~/.bashrc
  - source .bashrc
- code: source hello.sh
  explain: Run hello.sh inside the current shell
  also:
  - . hello.sh
  - . ./hello.sh
  - source ./hello.sh
- code: source hello.sh Ada
  explain: Run hello.sh inside the current shell with the argument Ada
  also:
  - . hello.sh Ada
tips:
- An exit in that file closes your own shell. Such files should end early with return.
related: [bash, export, exec, alias]
twins: [bash]
