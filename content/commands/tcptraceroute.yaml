name: tcptraceroute
category: networking
level: Advanced
tier: 3
summary: Trace the path to a service with TCP connection attempts
keywords: [hops through firewall, blocked port, syn probe, network path, where is traffic dropped]
syntax: tcptraceroute [OPTION]... HOST [PORT]
description: >-
  Maps the routers to a host with the same packets that open a real connection, so firewalls treat
  the probes as they treat your traffic. It finds the hop at which one particular port is blocked.
package: tcptraceroute
flags:
- {flag: -n, meaning: Show addresses without looking up their names}
- {flag: -m, value: HOPS, meaning: Give up after this many hops}
- {flag: -i, value: INTERFACE, meaning: Send from this interface}
examples:
- code: sudo tcptraceroute example.com 443
  explain: Trace the path to TCP port 443 of example.com
  also:
  - sudo traceroute -T -p 443 example.com
- code: sudo tcptraceroute -n server.example.com 22
  explain: Trace the path to TCP port 22 of server.example.com without name look-ups
- code: sudo tcptraceroute -m 15 server.example.com 25
  explain: Trace the path to TCP port 25 of server.example.com for at most 15 hops
tips:
- The last line says [open] or [closed], so you learn about the service as well as the path.
related: [traceroute, mtr, nc]
twins: [traceroute, mtr]
