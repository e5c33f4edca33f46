title: Backup tools
commands:
- name: rsync
  purpose: Keeps a plain, browsable mirror.
  keyFlags: -a, --delete, -n
  pickWhen: You want the latest state on another disk or server.
- name: rclone
  purpose: Copies and mirrors to cloud storage.
  keyFlags: --dry-run, --progress
  pickWhen: The destination is a drive service or a bucket.
- name: restic
  purpose: Keeps encrypted snapshots almost anywhere.
  keyFlags: -r, -p
  pickWhen: You want history, stored with a cloud provider.
- name: borg
  purpose: Keeps deduplicated archives on a disk or over SSH.
  keyFlags: create, extract, prune
  pickWhen: You want history, on a server that you control.
