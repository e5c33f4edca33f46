name: iwconfig
category: networking
level: Intermediate
tier: 3
summary: Show or set Wi-Fi parameters with the old wireless tools
keywords: [wireless, essid, link quality, power saving, wlan]
syntax: iwconfig [INTERFACE] [SETTING VALUE]...
description: >-
  Prints the network name, frequency and link quality of each wireless interface, and changes basic
  radio settings. It uses an old kernel interface that new drivers are dropping.
successor: iw
package: wireless-tools
flags:
- {flag: essid, value: NAME, meaning: Choose the network by name}
- {flag: channel, value: NUM, meaning: Tune to this channel}
- {flag: power, value: MODE, meaning: 'Set power saving, such as on or off'}
examples:
- code: iwconfig
  explain: Show the wireless settings of every interface
- code: iwconfig wlan0
  explain: Show the network name and link quality of wlan0
- code: sudo iwconfig wlan0 power off
  explain: Turn off power saving on wlan0
  also:
  - sudo iw dev wlan0 set power_save off
tips:
- Its key setting is for WEP only; a WPA network needs wpa_supplicant or NetworkManager.
related: [iw, iwlist, nmcli]
twins: [iw]
