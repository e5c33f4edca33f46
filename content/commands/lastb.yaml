name: lastb
category: system-administration
level: Intermediate
tier: 3
summary: List failed login attempts
keywords: [bad logins, brute force, wrong password, btmp, break-in attempts]
syntax: lastb [OPTION]... [USER]...
description: >-
  Reads the record of rejected logins, with the name tried and the source address.
package: util-linux
flags:
  - flag: -n, --limit
    value: COUNT
    meaning: Show only this many
  - flag: -i, --ip
    meaning: Show addresses in place of host names
  - flag: -s, --since
    value: TIME
    meaning: Start from this moment
examples:
  - code: sudo lastb -n 20
    explain: Show the 20 most recent failed logins
    also:
      - sudo lastb -20
  - code: sudo lastb root
    explain: Show failed logins for root
  - code: sudo lastb -s yesterday
    explain: Show failed logins since yesterday
tips:
  - People sometimes type their password at the name prompt, so treat this list as secret.
related: [last, fail2ban-client, journalctl]
