title: Copying a whole drive
commands:
  - name: dd
    purpose: Copies raw blocks in order.
    keyFlags: if=, of=, bs=, status=
    pickWhen: The source is healthy, as when writing an installer image.
  - name: ddrescue
    purpose: Copies around errors and can resume.
    keyFlags: -n, -r, -d
    pickWhen: The source is failing and every read counts.
