title: Getting on Wi-Fi
commands:
- name: nmcli
  purpose: Scans, joins and remembers networks.
  keyFlags: --ask, -s
  pickWhen: NetworkManager is running.
- name: iw
  purpose: Shows what the radio sees and supports.
  keyFlags: dev, list, reg
  pickWhen: You are looking into signal, bands or channels.
- name: wpa_supplicant
  purpose: Performs the WPA login alone.
  keyFlags: -i, -c, -B
  pickWhen: The system is minimal and has no manager.
