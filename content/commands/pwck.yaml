name: pwck
category: system-administration
level: Advanced
tier: 3
summary: Check the account files for broken entries
keywords: [verify passwd, shadow consistency, duplicate users, integrity, validate accounts]
syntax: pwck [OPTION]... [PASSWD [SHADOW]]
description: >-
  Looks through /etc/passwd and /etc/shadow for malformed lines, duplicate names and missing homes
  or shells.
package: passwd
flags:
  - flag: -r, --read-only
    meaning: Report without offering to change anything
  - flag: -q, --quiet
    meaning: Show errors but not warnings
  - flag: -s, --sort
    meaning: Order the entries by user ID
examples:
  - code: sudo pwck -r
    explain: Check the account files read-only
  - code: sudo pwck -rq
    explain: Check the account files read-only, showing only errors
  - code: sudo pwck -s
    explain: Sort the account files by user ID
tips:
  - Warnings about missing homes for system accounts such as lp and news are normal.
related: [vipw, getent, passwd]
