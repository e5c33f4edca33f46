name: lastlog
category: system-administration
level: Intermediate
tier: 3
summary: Show the most recent login of every account
keywords: [unused accounts, never logged in, dormant users, last seen, inactive logins]
syntax: lastlog [OPTION]...
description: >-
  Prints one row for each account, which makes abandoned ones easy to spot.
package: login
flags:
  - flag: -u, --user
    value: LOGIN
    meaning: Show only this account
  - flag: -b, --before
    value: DAYS
    meaning: Keep records older than this
  - flag: -t, --time
    value: DAYS
    meaning: Keep records newer than this
examples:
  - code: lastlog -u alice
    explain: Show only the latest login of alice
  - code: lastlog -b 90
    explain: List accounts whose latest login was over 90 days ago
  - code: lastlog -t 7
    explain: List accounts whose latest login was within 7 days
tips:
  - Desktop logins and SSH commands run without a terminal may leave no record, so "Never" is not
    proof of disuse.
related: [lastb, chage, last]
twins: [last]
