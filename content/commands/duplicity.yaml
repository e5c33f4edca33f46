name: duplicity
category: archives-backup
level: Advanced
tier: 3
summary: Back up as GPG-encrypted full and incremental volumes
keywords: [encrypted backup, deja dup, untrusted server, incremental tar, restore]
syntax: duplicity [ACTION] [OPTION]... SOURCE TARGET
description: >-
  Makes one full backup and then a chain of changes, all encrypted before they leave. The storage
  only has to hold files, so almost any server or bucket will do.
package: duplicity
flags:
- {flag: --exclude, value: PATTERN, meaning: Leave out paths that match}
- {flag: --full-if-older-than, value: TIME, meaning: Start a new chain when the last full backup is this old}
- {flag: --encrypt-key, value: KEY, meaning: Encrypt to this public key instead of a passphrase}
- {flag: --dry-run, meaning: Work out what would be done and change nothing}
examples:
- code: duplicity project file:///mnt/backup
  explain: Back up project as encrypted volumes to file:///mnt/backup
- code: duplicity restore file:///mnt/backup restored
  explain: Restore the volumes at file:///mnt/backup into restored
  also:
  - duplicity file:///mnt/backup restored
- code: duplicity collection-status file:///mnt/backup
  explain: Show the backup chains held at file:///mnt/backup
tips:
- One damaged increment can spoil all those after it, so start a fresh chain regularly.
related: [restic, borg, gpg]
twins: [restic, borg]
