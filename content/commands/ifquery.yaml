name: ifquery
category: networking
level: Advanced
tier: 3
summary: Print what /etc/network/interfaces says about an interface
keywords: [network configuration, list interfaces, parse settings, debian network, interface state]
syntax: ifquery [OPTION]... [INTERFACE]
description: >-
  Reads the same files as ifup and shows the settings that it finds, without touching the network.
  It is a safe way to see that an edit was understood.
package: ifupdown
flags:
- {flag: '-l, --list', meaning: 'Name the matching interfaces, by default those marked auto'}
- {flag: --state, meaning: Show which interfaces are recorded as started}
- {flag: --allow, value: CLASS, meaning: 'Consider only interfaces of this class, such as hotplug'}
examples:
- code: sudo ifquery eth0
  explain: Print the saved settings of eth0
- code: sudo ifquery --list
  explain: Name the interfaces that are marked auto
- code: sudo ifquery --state
  explain: Show which interfaces are recorded as started
tips:
- The installer marks cards allow-hotplug, so they appear in the list only with --allow=hotplug.
related: [ifup, ifdown, ip]
