title: Getting help
commands:
- name: man
  purpose: Opens the reference page of a program.
  keyFlags: -k, -f
  pickWhen: You know the name and need the details.
- name: help
  purpose: Documents bash's own commands.
  keyFlags: -s, -d
  pickWhen: The command is a builtin or keyword, such as cd or for.
- name: apropos
  purpose: Searches the manuals' short descriptions.
  keyFlags: -a, -s
  pickWhen: You know the job but not the name.
- name: info
  purpose: Opens GNU's longer, linked manuals.
  keyFlags: -k, -n
  pickWhen: The man page is too terse and you want examples.
