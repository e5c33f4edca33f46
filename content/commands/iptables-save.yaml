name: iptables-save
category: network-security
level: Advanced
tier: 3
summary: Dump the IPv4 firewall rules in a form that can be reloaded
keywords: [back up firewall, persist rules, export rules, rules.v4, keep after reboot]
syntax: iptables-save [OPTION]...
description: >-
  Prints every table and chain as text. It is the way to keep rules across a reboot, and also the
  clearest view of the whole rule set.
successor: nft
package: iptables
flags:
- {flag: '-t, --table', value: TABLE, meaning: Dump this table only}
- {flag: '-c, --counters', meaning: Include packet and byte counts}
- {flag: '-f, --file', value: FILE, meaning: Write to this file}
examples:
- code: sudo iptables-save
  explain: Dump all IPv4 firewall rules to the screen
- code: sudo iptables-save -t nat
  explain: Dump only the nat table of the IPv4 firewall
- code: sudo iptables-save -f /etc/iptables/rules.v4
  explain: Have the IPv4 firewall rules written to /etc/iptables/rules.v4
  destructive: true
tips:
- Despite the name, nothing is loaded at boot unless a service does it; on Debian that is the iptables-persistent package.
related: [iptables-restore, iptables, nft]
