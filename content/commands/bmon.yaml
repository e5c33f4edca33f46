name: bmon
category: networking
level: Intermediate
tier: 3
summary: Monitor rates and error counters of all interfaces together
keywords: [bandwidth monitor, packets per second, dropped packets, traffic graph, interface statistics]
syntax: bmon [OPTION]...
description: >-
  Lists every interface with its byte and packet rates, and graphs the selected one. It suits
  routers and container hosts, where there are many interfaces to compare.
package: bmon
flags:
- {flag: '-p, --policy', value: PATTERN, meaning: Show only interfaces that match}
- {flag: '-b, --use-bit', meaning: Show rates in bits instead of bytes}
- {flag: '-r, --read-interval', value: SECONDS, meaning: Sample this often}
examples:
- code: bmon
  explain: Monitor the rates of all interfaces together
- code: bmon -p eth0
  explain: Monitor the rates and counters of eth0 only
- code: bmon -b
  explain: Monitor the rates of all interfaces in bits a second
tips:
- Press d to open the detailed counters, where drops and errors appear.
related: [nload, iftop, vnstat]
twins: [nload]
