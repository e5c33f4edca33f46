name: networkctl
category: networking
level: Intermediate
tier: 3
summary: Show and control links managed by systemd-networkd
keywords: [link status, network state, reload network config, renew dhcp, server networking]
syntax: networkctl [OPTION]... [COMMAND] [LINK]...
description: >-
  Reports how systemd-networkd sees each interface: whether it has a carrier, which .network file
  matched, and its addresses. It also applies edited files without a reboot.
package: systemd
flags:
- {flag: '-a, --all', meaning: Show the status of every link}
- {flag: '-s, --stats', meaning: Add traffic counters to the status}
- {flag: --no-pager, meaning: Print straight to the terminal}
examples:
- code: networkctl list
  explain: List the links with their state in systemd-networkd
  also:
  - networkctl
- code: networkctl status eth0
  explain: Show what systemd-networkd knows about eth0
- code: sudo networkctl reload
  explain: Make systemd-networkd reread its .network files
tips:
- '"unmanaged" means that no .network file claims the interface, so something else, or nothing, configures it.'
related: [resolvectl, ip, netplan, nmcli]
