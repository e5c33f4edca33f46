name: ip6tables
category: network-security
level: Advanced
tier: 3
summary: List and edit IPv6 firewall rules, chain by chain
keywords: [ipv6 packet filter, block address, open port, netfilter, icmpv6]
syntax: ip6tables [-t TABLE] COMMAND [CHAIN] [MATCH]... [-j TARGET]
description: >-
  Keeps a separate rule set for IPv6, in the same syntax as iptables. A port closed only for IPv4
  stays wide open over IPv6, so the two have to be maintained together.
successor: nft
package: iptables
flags:
- {flag: '-S, --list-rules', meaning: Print the rules as the commands that would add them}
- {flag: '-A, --append', value: CHAIN, meaning: Add a rule at the end of this chain}
- {flag: '-p, --protocol', value: PROTOCOL, meaning: Match this protocol}
- {flag: '-s, --source', value: ADDRESS, meaning: Match packets from this address}
- {flag: '-j, --jump', value: TARGET, meaning: Say what happens on a match}
examples:
- code: sudo ip6tables -S
  explain: Print the IPv6 filter rules in command form
- code: sudo ip6tables -A INPUT -p ipv6-icmp -j ACCEPT
  explain: Append an IPv6 rule to INPUT that accepts the protocol ipv6-icmp
- code: sudo ip6tables -A INPUT -s 2001:db8::/32 -j DROP
  explain: Append a rule to INPUT that drops packets from 2001:db8::/32
  destructive: true
tips:
- 'Never block all ICMPv6: hosts find their neighbours and routers with it, and IPv6 stops working without it.'
related: [iptables, nft, ufw]
twins: [nft, ufw, firewall-cmd]
