name: wpa_cli
category: networking
level: Advanced
tier: 3
summary: Control the running Wi-Fi authentication daemon
keywords: [wifi status, reload wireless config, scan results, supplicant, reconnect]
syntax: wpa_cli [OPTION]... [COMMAND]
description: >-
  Sends commands to wpa_supplicant, to see how far a login has got, scan, or pick another saved
  network. With no command it opens a prompt that also shows events live.
package: wpasupplicant
flags:
- {flag: -i, value: INTERFACE, meaning: Talk about this interface}
- {flag: -p, value: DIR, meaning: Find the control sockets in this directory}
- {flag: -a, value: FILE, meaning: Run this script on each connect and disconnect}
examples:
- code: sudo wpa_cli -i wlan0 status
  explain: Ask the supplicant for the status of wlan0
- code: sudo wpa_cli -i wlan0 list_networks
  explain: List the networks that the supplicant has configured for wlan0
- code: sudo wpa_cli -i wlan0 reconfigure
  explain: Make the supplicant reread its configuration for wlan0
tips:
- It can connect only if the daemon has a control socket, usually from a ctrl_interface line in its configuration.
related: [wpa_supplicant, iw, nmcli]
