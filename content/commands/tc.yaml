name: tc
category: networking
level: Expert
tier: 3
summary: Shape, delay or drop traffic on an interface
keywords: [traffic control, limit bandwidth, simulate latency, qos, throttle, netem, slow network]
syntax: tc [OPTION]... qdisc|class|filter COMMAND dev INTERFACE ...
description: >-
  Sets the queueing rules through which outgoing packets pass. Administrators use it to share or cap
  bandwidth, and developers to see how a program copes with a slow or lossy link.
package: iproute2
flags:
- {flag: '-s, -stats, -statistics', meaning: Add counts of sent and dropped packets}
- {flag: '-d, -details', meaning: Add each rule's finer settings}
- {flag: '-j, -json', meaning: Print the result as JSON}
examples:
- code: tc qdisc show dev eth0
  explain: Show the queueing discipline of eth0
- code: sudo tc qdisc add dev eth0 root netem delay 200ms
  explain: Add a root netem rule that delays packets leaving eth0 by 200ms
  destructive: true
- code: sudo tc qdisc del dev eth0 root
  explain: Remove the root queueing rule from eth0
  destructive: true
tips:
- Rules apply to everything leaving the interface, your own SSH session included.
related: [ip, iperf3, ping]
