title: Where has the disk space gone?
commands:
  - name: df
    purpose: Shows how full each filesystem is.
    keyFlags: -h, -T, -i
    pickWhen: You first need to learn which disk is full.
  - name: du
    purpose: Adds up the size of folders.
    keyFlags: -s, -h, -d
    pickWhen: You want figures to sort or script.
  - name: ncdu
    purpose: Browses folders by size.
    keyFlags: -x, --exclude
    pickWhen: You want to hunt and delete interactively.
