name: bluetoothctl
category: networking
level: Intermediate
tier: 2
summary: Pair and connect Bluetooth devices
keywords: [headphones, pairing, wireless keyboard, scan devices, speaker]
syntax: bluetoothctl [OPTION]... [COMMAND]
description: >-
  Controls the Bluetooth service, either one command at a time or from its own prompt. The usual
  order for a new device is scan on, pair, trust and connect.
package: bluez
flags:
- {flag: --timeout, value: SECONDS, meaning: Leave after this long}
- {flag: --agent, value: CAPABILITY, meaning: Say how pairing codes can be shown or entered}
subcommands:
- {name: devices, meaning: List the known devices}
- {name: scan, meaning: Start or stop looking for devices}
- {name: pair, meaning: Exchange keys with a device}
- {name: connect, meaning: Connect to a paired device}
- {name: power, meaning: Switch the adapter on or off}
examples:
- code: bluetoothctl devices
  explain: List the known Bluetooth devices
- code: bluetoothctl power on
  explain: Switch the Bluetooth adapter on
- code: bluetoothctl connect 00:00:5E:00:53:01
  explain: Connect to the Bluetooth device 00:00:5E:00:53:01
tips:
- Mark a device with trust, or it may be refused when it tries to reconnect by itself.
related: [rfkill, nmcli, lsusb]
