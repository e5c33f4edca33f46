- id: every-minute
  type: mistake
  goal: run a backup once a day at 03:00
  code: '* 3 * * * /home/bob/backup.sh'
  answer: It runs every minute for an hour
  wrong:
    - It runs at three minutes past each hour
    - It runs on the third of each month
    - It runs once every three hours
  explanation: The first field is the minute and a star means all of them, so write 0 3.
- id: percent
  type: mistake
  goal: save a dated report each night, from a crontab
  code: 0 2 * * * df > /tmp/df-$(date +%F)
  answer: cron ends the command at the % sign
  wrong:
    - cron does not allow redirection
    - The schedule needs a sixth field
    - The hour has to come before the minute
  explanation: In a crontab % stands for a line break, so write \%.
- id: remove
  type: mistake
  goal: read your scheduled jobs
  code: crontab -r
  answer: It deletes them all without asking
  wrong:
    - It runs them all at once
    - It shows root's jobs rather than yours
    - It restarts the cron service
  explanation: -r removes the whole table, and -l is the flag that lists it.
- id: step
  type: mistake
  goal: run a check every five minutes
  code: 5 * * * * /home/bob/check.sh
  answer: It runs once an hour
  wrong:
    - It runs every five seconds
    - It runs every five hours
    - It runs daily at 05:00
  explanation: A plain 5 means at five past, and every five minutes is */5.
