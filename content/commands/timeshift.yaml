name: timeshift
category: archives-backup
level: Intermediate
tier: 3
summary: Snapshot the system so that a bad update can be rolled back
keywords: [restore point, system restore, undo upgrade, btrfs snapshot, linux mint]
syntax: timeshift [OPTION]...
description: >-
  Saves the state of the operating system with rsync or Btrfs, and can return to it, even from a
  live USB stick.
package: timeshift
flags:
- {flag: --create, meaning: Take a snapshot now}
- {flag: --list, meaning: Show the saved snapshots}
- {flag: --restore, meaning: Return the system to a snapshot}
- {flag: --comments, value: TEXT, meaning: Attach a description}
- {flag: --delete, meaning: Remove a snapshot}
examples:
- code: sudo timeshift --create --comments 'before upgrade'
  explain: As root, take a system snapshot described as before upgrade
- code: sudo timeshift --list
  explain: As root, list the system snapshots
- code: sudo timeshift --restore
  explain: As root, choose a system snapshot and roll back to it
  destructive: true
tips:
- Home directories are left out by default, so it is no backup of your own documents.
related: [rsnapshot, btrfs, restic]
twins: [rsnapshot]
