name: fping
category: networking
level: Intermediate
tier: 3
summary: Check many hosts at once for an echo reply
keywords: [ping sweep, which hosts are up, list of servers, alive, subnet]
syntax: fping [OPTION]... [HOST]...
description: >-
  Sends echo requests to a whole list or range without waiting for each in turn, and prints one line
  for each host. Sweep only networks that you have permission to test.
package: fping
flags:
- {flag: '-a, --alive', meaning: Name only the hosts that answer}
- {flag: '-u, --unreach', meaning: Name only the hosts that stay silent}
- {flag: '-g, --generate', meaning: Build the targets from a subnet or range}
- {flag: '-f, --file', value: FILE, meaning: Read the targets from this file}
examples:
- code: fping 192.168.56.10 192.168.56.11
  explain: Check at once whether 192.168.56.10 and 192.168.56.11 answer
- code: fping -a -g 192.168.56.0/24
  explain: List the hosts that answer in the subnet 192.168.56.0/24
- code: fping -u < hosts.txt
  explain: List the silent hosts among those in hosts.txt, read from standard input
tips:
- The exit status is 0 only when every host answered, which makes a one-line health check.
related: [ping, nmap, arp-scan]
twins: [nmap, ping]
