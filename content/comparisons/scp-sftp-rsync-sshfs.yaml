title: Copying files to a server
commands:
- name: scp
  purpose: Copies named files in one command.
  keyFlags: -r, -P, -i
  pickWhen: It is a one-off and you know the path.
- name: sftp
  purpose: Opens a prompt for browsing and transferring.
  keyFlags: -P, -b, -a
  pickWhen: You need to look around, or the account has no shell.
- name: rsync
  purpose: Sends only what differs between two trees.
  keyFlags: -a, -z, --delete
  pickWhen: You will copy the same directory again, or the link may drop.
- name: sshfs
  purpose: Mounts the remote directory locally.
  keyFlags: -p, -o
  pickWhen: You want to open remote files in local programs.
