name: run-parts
category: system-administration
level: Intermediate
tier: 3
summary: Run every script in a folder, in name order
keywords: [cron.daily, hooks, drop-in directory, execute all, scripts in directory]
syntax: run-parts [OPTION]... DIRECTORY
description: >-
  The helper behind /etc/cron.daily and similar folders, where adding a job means dropping in a
  script.
package: debianutils
flags:
  - flag: --test
    meaning: Name the scripts that would run
  - flag: -v, --verbose
    meaning: Name each script as it starts
  - flag: --exit-on-error
    meaning: Stop at the first failure
examples:
  - code: run-parts --test /etc/cron.daily
    explain: List the scripts in /etc/cron.daily that would run
  - code: sudo run-parts /etc/cron.daily
    explain: Run all the scripts in /etc/cron.daily
  - code: run-parts --exit-on-error hooks
    explain: Run the scripts in the folder hooks, stopping at the first failure
tips:
  - Names with a dot are skipped, so backup.sh in /etc/cron.daily never runs. Call it backup.
related: [crontab, anacron]
