name: borg
category: archives-backup
level: Advanced
tier: 3
summary: Keep deduplicated backup archives on a disk or SSH server
aliases: [borgbackup]
keywords: [backup, snapshots, encrypted, compressed, restore files, retention]
syntax: borg COMMAND [OPTION]... REPOSITORY[::ARCHIVE] [PATH]...
description: >-
  Cuts files into chunks and stores each chunk once, so that daily backups cost little more than
  what changed. Each named archive can be unpacked or mounted by itself.
package: borgbackup
subcommands:
- name: init
  meaning: Create a repository
  flags:
  - {flag: '-e, --encryption', value: MODE, meaning: Choose how the key is kept}
- name: create
  meaning: Save a new archive
  flags:
  - {flag: '-s, --stats', meaning: Report sizes at the end}
- name: list
  meaning: List archives, or the files in one
- name: extract
  meaning: Bring files back into the current directory
- name: prune
  meaning: Drop old archives by a rule
  flags:
  - {flag: '-d, --keep-daily', value: NUM, meaning: Spare the last archive of this many days}
- name: compact
  meaning: Free the space of dropped archives
examples:
- code: borg init -e repokey backups/repo
  explain: Create a chunk repository at backups/repo with repokey encryption
- code: borg create backups/repo::monday project
  explain: Back up project as the archive monday in backups/repo
- code: borg extract backups/repo::monday
  explain: Restore the archive monday from backups/repo into the current directory
  destructive: true
- code: borg prune --keep-daily 7 backups/repo
  explain: Drop all but 7 daily archives from backups/repo
  destructive: true
tips:
- Pruning frees no disk space until you also run compact.
related: [restic, rsync, duplicity]
twins: [restic, duplicity]
