name: arp-scan
category: network-security
level: Intermediate
tier: 3
summary: List every device on the local network with its maker
keywords: [who is on my network, lan devices, mac vendor, find raspberry pi, discover hosts]
syntax: arp-scan [OPTION]... [TARGET]...
description: >-
  Sends an ARP request to each address on your own segment. Devices have to answer these to use IPv4
  at all, so firewalled ones appear too. Scan only networks where you have permission.
package: arp-scan
flags:
- {flag: '-l, --localnet', meaning: Scan the interface's own subnet}
- {flag: '-I, --interface', value: INTERFACE, meaning: Send from this interface}
- {flag: '-x, --plain', meaning: Leave out the header and footer}
examples:
- code: sudo arp-scan -l
  explain: List the devices on your own subnet
- code: sudo arp-scan -I eth1 192.168.56.0/24
  explain: List the devices in 192.168.56.0/24 through eth1
- code: sudo arp-scan -x 192.168.56.0/24
  explain: List the devices in 192.168.56.0/24 without the header and footer
tips:
- Phones often show an unknown maker, since they invent a private MAC address for each network.
related: [nmap, arping, arp]
twins: [nmap]
