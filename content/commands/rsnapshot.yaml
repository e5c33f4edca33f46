name: rsnapshot
category: archives-backup
level: Advanced
tier: 3
summary: Keep rotating hard-linked copies made with rsync
keywords: [daily weekly backups, browsable snapshots, rotation, cron backup, time machine]
syntax: rsnapshot [OPTION]... COMMAND
description: >-
  Keeps a series of directories that each look like a full copy, while unchanged files share their
  space. To restore, you just copy a file back. What to save is set in /etc/rsnapshot.conf.
package: rsnapshot
flags:
- {flag: -t, meaning: 'Show the commands that would run, and run none'}
- {flag: -c, value: FILE, meaning: Use this configuration file}
- {flag: -v, meaning: Show the commands as they run}
examples:
- code: sudo rsnapshot configtest
  explain: As root, check the configuration of the rotating copies
- code: sudo rsnapshot alpha
  explain: As root, take a rotating copy at the level called alpha
- code: sudo rsnapshot -t alpha
  explain: As root, preview the commands for a rotating copy at level alpha
tips:
- The fields of its configuration file must be separated by tabs, not spaces.
related: [rsync, rdiff-backup, crontab]
twins: [rdiff-backup, timeshift]
