name: brctl
category: networking
level: Advanced
tier: 3
summary: Create Ethernet bridges with the older tool set
keywords: [virtual switch, join interfaces, vm networking, spanning tree, br0]
syntax: brctl COMMAND [BRIDGE] [INTERFACE]
description: >-
  Builds a software switch and plugs interfaces into it. Many virtualisation guides still use it,
  though ip and bridge now do everything that it does.
successor: bridge
package: bridge-utils
subcommands:
- {name: show, meaning: List the bridges and their ports}
- {name: addbr, meaning: Create a bridge}
- {name: addif, meaning: Attach an interface to a bridge}
- {name: delbr, meaning: Remove a bridge}
examples:
- code: brctl show
  explain: List the Ethernet bridges and their ports
- code: sudo brctl addbr br0
  explain: Create a bridge named br0
  also:
  - sudo ip link add br0 type bridge
- code: sudo brctl addif br0 eth0
  explain: Attach eth0 to the bridge br0
  also:
  - sudo ip link set eth0 master br0
  destructive: true
tips:
- An attached card's own IP address stops working; move the address to the bridge.
related: [bridge, ip, virsh]
twins: [bridge, ip]
