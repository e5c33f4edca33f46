name: wakeonlan
category: networking
level: Novice
tier: 3
summary: Power on a sleeping computer with a magic packet
keywords: [wol, wake up, remote power on, start pc over network, mac address]
syntax: wakeonlan [OPTION]... MAC_ADDRESS...
description: >-
  Broadcasts a packet that a network card recognises even while its computer is off. The target is
  named by MAC address, as it has no IP address at that moment.
package: wakeonlan
flags:
- {flag: -i, value: ADDRESS, meaning: Send to this broadcast address}
- {flag: -p, value: PORT, meaning: Send to this UDP port instead of 9}
- {flag: -f, value: FILE, meaning: Read the machines from this file}
examples:
- code: wakeonlan 00:00:5e:00:53:01
  explain: Wake the machine whose MAC address is 00:00:5e:00:53:01
- code: wakeonlan -i 192.0.2.255 00:00:5e:00:53:01
  explain: Wake 00:00:5e:00:53:01 through the broadcast address 192.0.2.255
- code: wakeonlan -f machines.txt
  explain: Wake every machine listed in machines.txt
tips:
- 'The feature must be on in the target''s firmware and card: ethtool should show "Wake-on: g".'
related: [ethtool, arp, ping]
