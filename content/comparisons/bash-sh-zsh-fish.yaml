title: Choosing a shell
commands:
- name: bash
  purpose: Serves as the default on most Linux systems.
  keyFlags: -c, -x, -n
  pickWhen: You want what tutorials and servers assume.
- name: sh
  purpose: Runs the small, standard POSIX language.
  keyFlags: -c, -e
  pickWhen: A script must work on any Unix system.
- name: zsh
  purpose: Adds richer completion to a bash-like language.
  keyFlags: -c, -f
  pickWhen: You like to customise your prompt and keys.
- name: fish
  purpose: Suggests and colours commands from the start.
  keyFlags: -c, -P
  pickWhen: You want comfort without configuring, and can accept different syntax.
