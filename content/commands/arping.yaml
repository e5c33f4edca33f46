name: arping
category: networking
level: Advanced
tier: 3
summary: Probe a neighbour on the local network by ARP
keywords: [duplicate ip, address conflict, mac address, layer 2, gratuitous arp]
syntax: arping [OPTION]... ADDRESS
description: >-
  Asks the local network who holds an IPv4 address and prints the MAC address that answers. It works
  even on hosts that ignore ping, but never beyond a router.
package: iputils-arping
flags:
- {flag: -I, value: INTERFACE, meaning: Send from this interface}
- {flag: -c, value: COUNT, meaning: Stop after this many requests}
- {flag: -D, meaning: Check whether the address is already taken}
- {flag: -U, meaning: Announce your own address to refresh neighbours' caches}
examples:
- code: sudo arping -I eth0 192.0.2.1
  explain: Keep sending ARP requests for 192.0.2.1 from eth0
- code: sudo arping -c 3 -I eth0 192.0.2.10
  explain: Send 3 ARP requests for 192.0.2.10 from eth0
- code: sudo arping -D -I eth0 192.0.2.50
  explain: Check from eth0 whether 192.0.2.50 is a duplicate address
tips:
- Replies from two different MAC addresses mean that two machines claim the same IP address.
related: [arp, ping, arp-scan]
twins: [arp-scan]
