name: ipset
category: network-security
level: Advanced
tier: 3
summary: Keep large address lists for firewall rules to match
keywords: [blocklist, allowlist, ban many ips, hash set, blacklist]
syntax: ipset [OPTION]... COMMAND [SET] [ENTRY]
description: >-
  Stores addresses or networks in a kernel table that one iptables rule can consult. A lookup stays
  fast with thousands of entries, and the list can change without touching the rules.
package: ipset
flags:
- {flag: '-n, -name', meaning: List only the names of sets}
- {flag: '-t, -terse', meaning: List headers without the entries}
- {flag: -exist, meaning: Do not fail when the set or entry is already there}
subcommands:
- {name: create, meaning: Make a new set of a given type}
- {name: add, meaning: Put an entry in a set}
- {name: del, meaning: Take an entry out of a set}
- {name: list, meaning: Show a set's entries}
- {name: save, meaning: Dump sets in a form that can be restored}
examples:
- code: sudo ipset create banned hash:ip
  explain: Create a set named banned of type hash:ip
- code: sudo ipset add banned 192.168.56.20
  explain: Put 192.168.56.20 in the set named banned
- code: sudo ipset list banned
  explain: Show the entries of the set named banned
tips:
- A set blocks nothing by itself; a rule has to refer to it with -m set --match-set.
related: [iptables, nft, fail2ban-client]
twins: [nft]
