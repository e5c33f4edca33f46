name: wpa_passphrase
category: networking
level: Intermediate
tier: 3
summary: Turn a Wi-Fi name and password into a configuration block
keywords: [psk, wifi key, pre-shared key, wireless config, ssid]
syntax: wpa_passphrase SSID [PASSPHRASE]
description: >-
  Works out the key that WPA derives from a network's name and password, and prints a network block
  ready for wpa_supplicant. Leave the password off and it is read from input, which keeps it out of
  your history.
package: wpasupplicant
examples:
- code: wpa_passphrase HomeNet
  explain: Print a network block for HomeNet, reading the password from input
- code: wpa_passphrase HomeNet > wifi.conf
  explain: Write a network block for HomeNet to wifi.conf, reading the password from input
- code: wpa_passphrase 'Guest Net' >> wifi.conf
  explain: Append a network block for Guest Net to wifi.conf, reading the password from input
tips:
- The output repeats the password in a comment. Delete that line, and still guard the file, since the key alone opens the network.
related: [wpa_supplicant, wpa_cli, nmcli]
