name: wpa_supplicant
category: networking
level: Advanced
tier: 3
summary: Run the daemon that logs in to protected Wi-Fi networks
keywords: [wpa2, wifi authentication, wireless without desktop, 802.1x, headless wifi]
syntax: wpa_supplicant [-B] -i INTERFACE -c FILE
description: >-
  Carries out the WPA handshake and keeps the wireless link authenticated. NetworkManager normally
  runs it for you; start it by hand on a minimal or rescue system.
package: wpasupplicant
flags:
- {flag: -i, value: INTERFACE, meaning: Manage this interface}
- {flag: -c, value: FILE, meaning: Read the networks from this file}
- {flag: -B, meaning: Run in the background}
- {flag: -d, meaning: Print debugging detail}
examples:
- code: sudo wpa_supplicant -i wlan0 -c wifi.conf
  explain: Authenticate wlan0 in the foreground with the networks in wifi.conf
- code: sudo wpa_supplicant -B -i wlan0 -c wifi.conf
  explain: Authenticate wlan0 in the background with the networks in wifi.conf
- code: sudo wpa_supplicant -d -i wlan0 -c wifi.conf
  explain: Authenticate wlan0 with the networks in wifi.conf, printing debugging detail
tips:
- It only joins the network. You still need an address, for instance from dhclient.
related: [wpa_passphrase, wpa_cli, dhclient, iw]
