title: Reading a file
commands:
- name: cat
  purpose: Prints everything at once and returns to the prompt.
  keyFlags: -n, -A, -s
  pickWhen: The file is short, or its text is going into a pipe.
- name: less
  purpose: Lets you scroll both ways and search.
  keyFlags: -N, -S, -i
  pickWhen: The file is longer than the screen.
- name: more
  purpose: Moves through text a screenful at a time.
  keyFlags: -d, -s
  pickWhen: The system is too minimal to have less.
- name: bat
  purpose: Adds syntax colours and line numbers.
  keyFlags: -p, -l, -r
  pickWhen: You are reading source code on your own machine.
