name: tftp
category: networking
level: Advanced
tier: 3
summary: Fetch or send a file by the trivial protocol used for booting
keywords: [pxe, network boot, firmware upload, router config, udp transfer]
syntax: tftp [OPTION]... [HOST [PORT]] [-c COMMAND]
description: >-
  Speaks TFTP, a minimal protocol with no login and no directory listing that boot ROMs and switches
  use. Reach for it to check that a network boot server really hands out its files.
package: tftp-hpa
flags:
- {flag: -c, value: COMMAND, meaning: Run this one command and leave; it must come last}
- {flag: -m, value: MODE, meaning: 'Set the transfer mode, such as binary'}
- {flag: -v, meaning: Report on each transfer}
examples:
- code: tftp 192.0.2.10
  explain: Open a trivial file transfer prompt for 192.0.2.10
- code: tftp 192.0.2.10 -c get pxelinux.0
  explain: Fetch pxelinux.0 from the boot server 192.0.2.10 in one command
- code: tftp -m binary 192.0.2.10 -c put firmware.bin
  explain: Send firmware.bin to the boot server 192.0.2.10 in binary mode, in one command
tips:
- Many servers accept an upload only if a writable file of that name already exists.
related: [ftp, dnsmasq, curl]
