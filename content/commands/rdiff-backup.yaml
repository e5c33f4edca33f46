name: rdiff-backup
category: archives-backup
level: Advanced
tier: 3
summary: Mirror a directory and keep reverse increments of its past
keywords: [backup with history, older versions, point in time restore, delta, mirror]
syntax: rdiff-backup [OPTION]... ACTION [ARGUMENT]...
description: >-
  Keeps the newest backup as plain files, along with the differences needed to wind any of them
  back. You get a mirror's convenience and can still recover last week's version.
package: rdiff-backup
flags:
- {flag: '-v, --verbosity', value: LEVEL, meaning: 'Say this much, from 0 to 9'}
- {flag: --force, meaning: Allow an action that overwrites or removes data}
- {flag: --remote-schema, value: COMMAND, meaning: Reach the other machine with this command}
subcommands:
- name: backup
  meaning: Update the mirror and record what changed
- name: list
  meaning: Show the stored increments or files
- name: restore
  meaning: Bring files back
  flags:
  - {flag: --at, value: TIME, meaning: Take them as they were at this moment}
examples:
- code: rdiff-backup backup docs backups/docs
  explain: Mirror docs to backups/docs, keeping reverse increments
- code: rdiff-backup list increments backups/docs
  explain: List the increments stored in backups/docs
- code: rdiff-backup restore --at 3D backups/docs old-docs
  explain: Restore backups/docs as it was 3 days ago into old-docs
tips:
- Never edit files in the mirror. Older versions are rebuilt from them.
related: [rsync, rsnapshot, borg]
twins: [rsnapshot]
