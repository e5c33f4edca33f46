title: Working with columns
commands:
- name: cut
  purpose: Takes columns out of a file.
  keyFlags: -d, -f, -c
  pickWhen: One fixed character separates the fields.
- name: paste
  purpose: Puts files side by side, line for line.
  keyFlags: -d, -s
  pickWhen: The rows are already in matching order.
- name: join
  purpose: Pairs rows that share a key.
  keyFlags: -t, -a, -v
  pickWhen: Both files are sorted on an ID that they share.
- name: column
  purpose: Pads fields so that they line up.
  keyFlags: -t, -s
  pickWhen: A person is going to read the result.
