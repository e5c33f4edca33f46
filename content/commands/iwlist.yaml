name: iwlist
category: networking
level: Intermediate
tier: 3
summary: List access points and channels with the old wireless tools
keywords: [scan wifi, nearby networks, frequencies, ssid list, wireless survey]
syntax: iwlist [INTERFACE] scan|channel|rate
description: >-
  Reports the networks in range and the channels that a card may use. You will see it in older
  Raspberry Pi guides.
successor: iw
package: wireless-tools
subcommands:
- {name: 'scan, scanning', meaning: List the access points in range}
- {name: 'channel, frequency, freq', meaning: List the usable channels}
- {name: 'rate, bitrate', meaning: List the supported bit rates}
examples:
- code: sudo iwlist wlan0 scan
  explain: List the access points that wlan0 can hear
  also:
  - sudo iw dev wlan0 scan
- code: iwlist wlan0 channel
  explain: List the channels that wlan0 can use
  also:
  - iwlist wlan0 frequency
- code: iwlist wlan0 rate
  explain: List the bit rates of wlan0
  also:
  - iwlist wlan0 bitrate
tips:
- Without root it starts no new scan and shows only what is left from the last one.
related: [iw, iwconfig, nmcli]
twins: [iw, nmcli]
