name: dnsmasq
category: servers
level: Advanced
tier: 2
summary: Provide DNS caching and DHCP for a small network
keywords: [local dns, dhcp server, home router, pxe boot, lan names]
syntax: dnsmasq [OPTION]...
description: >-
  One small daemon that hands out addresses, answers for local names from /etc/hosts and forwards
  other queries. It runs inside many home routers and virtual networks.
package: dnsmasq-base
flags:
- {flag: --test, meaning: Check the configuration and leave}
- {flag: '-d, --no-daemon', meaning: Stay in the foreground for debugging}
- {flag: '-q, --log-queries', meaning: Log every lookup}
- {flag: '-C, --conf-file', value: FILE, meaning: Read this configuration file}
examples:
- code: dnsmasq --test
  explain: Check the configuration of the small DNS and DHCP server
- code: sudo dnsmasq -d -q
  explain: Run the small DNS and DHCP server in debug mode, logging every lookup
- code: sudo dnsmasq -C lab.conf
  explain: Start the small DNS and DHCP server from lab.conf
tips:
- If port 53 is already in use, the holder is often systemd-resolved; ss -ulpn will tell you.
related: [named, dhclient, unbound-control, dig]
