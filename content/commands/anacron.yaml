name: anacron
category: system-administration
level: Advanced
tier: 3
summary: Catch up on daily jobs missed while the machine was off
keywords: [missed cron, laptop schedule, periodic, anacrontab, weekly jobs]
syntax: anacron [OPTION]... [JOB]...
description: >-
  Runs the jobs in /etc/anacrontab whenever enough days have passed since their last run, which
  suits machines that are not always on.
package: anacron
flags:
  - flag: -f
    meaning: Run jobs even if they are not due
  - flag: -n
    meaning: Start now, without the configured delays
  - flag: -d
    meaning: Stay in the foreground and print messages
  - flag: -T
    meaning: Check the table's syntax
examples:
  - code: anacron -T
    explain: Check the syntax of the table of catch-up jobs
  - code: sudo anacron -n
    explain: Run the overdue periodic jobs now, without delays
  - code: sudo anacron -f cron.daily
    explain: Force the periodic job cron.daily although it is not due
tips:
  - Its smallest unit is one day; anything more frequent needs cron or a timer.
related: [run-parts, at, crontab]
twins: [crontab]
