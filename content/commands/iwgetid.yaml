name: iwgetid
category: networking
level: Novice
tier: 3
summary: Print the name of the Wi-Fi network in use
keywords: [current ssid, which wifi, connected network, access point address, status bar]
syntax: iwgetid [INTERFACE] [OPTION]...
description: >-
  Answers one question, which wireless network you are on, in a form that scripts can use. It is
  handy for running a backup only when at home.
successor: iw
package: wireless-tools
flags:
- {flag: '-r, --raw', meaning: Print the bare value with no label}
- {flag: '-a, --ap', meaning: Report the access point's MAC address}
- {flag: '-f, --freq', meaning: Report the frequency}
examples:
- code: iwgetid -r
  explain: Print just the name of the current Wi-Fi network
- code: iwgetid -a
  explain: Show the MAC address of the current access point
- code: iwgetid -f
  explain: Show the frequency of the current Wi-Fi connection
tips:
- When you are not connected it prints nothing and fails, so it works directly as an if condition.
related: [iw, iwconfig, nmcli]
unlisted:
  -r: Listed by --help; the manual page leaves it out
  -a: Listed by --help; the manual page leaves it out
  -f: Listed by --help; the manual page leaves it out
