name: nping
category: network-security
level: Advanced
tier: 3
summary: Send hand-built TCP, UDP or ICMP probes and show the replies
keywords: [tcp ping, packet generator, test firewall rule, craft packets, port latency]
syntax: nping [OPTION]... TARGET...
description: >-
  Works like ping with a choice of protocol, port and header fields. It tests one firewall rule
  precisely, or times a host that ignores ICMP. Use it only where you have permission.
package: nmap
flags:
- {flag: --tcp, meaning: Send raw TCP probes}
- {flag: --tcp-connect, meaning: 'Make ordinary TCP connections, which needs no root'}
- {flag: --udp, meaning: Send UDP probes}
- {flag: '-p, --dest-port', value: PORT, meaning: Aim at this port}
- {flag: '-c, --count', value: NUM, meaning: Stop after this many rounds}
examples:
- code: sudo nping --tcp -p 443 lab.example.test
  explain: Send raw TCP probes to port 443 of lab.example.test
- code: nping --tcp-connect -p 22 -c 3 192.168.56.10
  explain: Time 3 ordinary TCP connections to port 22 of 192.168.56.10
- code: sudo nping --udp -p 53 192.168.56.10
  explain: Send UDP probes to port 53 of 192.168.56.10
tips:
- In a TCP reply, the flags SA mean that the port is open and RA that it is closed.
related: [nmap, ping, tcpdump]
