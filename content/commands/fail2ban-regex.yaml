name: fail2ban-regex
category: network-security
level: Advanced
tier: 3
summary: Test a ban filter against real log lines
keywords: [failregex, filter not matching, debug jail, log pattern, dry run]
syntax: fail2ban-regex [OPTION]... LOG FILTER
description: >-
  Runs a filter over a log and counts the lines that it matches, ignores and misses, banning nobody.
  Use it when writing a filter, or when a jail never seems to fire.
package: fail2ban
flags:
- {flag: --print-all-matched, meaning: Show every line that matched}
- {flag: --print-all-missed, meaning: Show every line that did not match}
- {flag: '-d, --datepattern', value: PATTERN, meaning: Recognise timestamps in this format}
examples:
- code: fail2ban-regex /var/log/auth.log sshd
  explain: Test the sshd filter against /var/log/auth.log
- code: fail2ban-regex --print-all-matched /var/log/auth.log sshd
  explain: Test the sshd filter against /var/log/auth.log, showing every matched line
- code: fail2ban-regex --print-all-missed access.log nginx-botsearch
  explain: Test the nginx-botsearch filter against access.log, showing every missed line
tips:
- 'Look at the date template hits first: when timestamps are not recognised, a correct pattern can still seem to fail.'
related: [fail2ban-client, grep, journalctl]
