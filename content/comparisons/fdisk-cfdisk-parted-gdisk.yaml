title: Partition editors
commands:
  - name: fdisk
    purpose: Edits at a prompt and saves at the end.
    keyFlags: -l, -x
    pickWhen: You want the familiar tool that most systems have.
  - name: cfdisk
    purpose: Edits from a full-screen menu.
    keyFlags: -z, -r
    pickWhen: You partition rarely and want to see the layout.
  - name: parted
    purpose: Applies each command at once.
    keyFlags: -s, -l, -a
    pickWhen: You want one-line changes with sizes in percentages.
  - name: gdisk
    purpose: Edits and repairs GPT tables.
    keyFlags: -l
    pickWhen: A GPT is damaged or an MBR disk must be converted.
