name: openvpn
category: network-security
level: Advanced
tier: 2
summary: Run a TLS-based VPN client or server from a profile
keywords: [ovpn file, connect vpn, tunnel, remote access, work network]
syntax: openvpn [OPTION]... --config FILE
description: >-
  Builds an encrypted tunnel as described in an .ovpn or .conf file. The same program is client and
  server, and it can run over TCP where UDP is blocked.
package: openvpn
flags:
- {flag: --config, value: FILE, meaning: Read the settings from this profile}
- {flag: --daemon, meaning: Move to the background after starting}
- {flag: --verb, value: LEVEL, meaning: 'Set how much is logged, from 0 to 11'}
examples:
- code: sudo openvpn --config office.ovpn
  explain: Connect with the VPN profile office.ovpn
  also:
  - sudo openvpn office.ovpn
- code: sudo openvpn --config office.ovpn --daemon
  explain: Connect with the VPN profile office.ovpn in the background
- code: sudo openvpn --config office.ovpn --verb 4
  explain: Connect with the VPN profile office.ovpn at log level 4
tips:
- The tunnel is ready only when the log says "Initialization Sequence Completed".
related: [wg-quick, nmcli, openssl]
