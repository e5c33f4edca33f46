name: mmcli
category: networking
level: Advanced
tier: 3
summary: Inspect and control mobile broadband modems
keywords: [4g, lte, sim card, cellular, sms, usb dongle]
syntax: mmcli [OPTION]...
description: >-
  Talks to ModemManager, to show a modem's signal, operator and SIM state, or to handle its text
  messages. Use it when a mobile connection will not come up.
package: modemmanager
flags:
- {flag: '-L, --list-modems', meaning: List the modems found}
- {flag: '-m, --modem', value: INDEX, meaning: Act on this modem}
- {flag: '-e, --enable', meaning: Power up the chosen modem}
examples:
- code: mmcli -L
  explain: List the mobile broadband modems
- code: mmcli -m 0
  explain: Show the state and signal of modem 0
- code: sudo mmcli -m 0 -e
  explain: Enable modem 0
tips:
- The number goes up each time a modem is replugged; scripts can say -m any instead.
related: [nmcli, rfkill, lsusb]
