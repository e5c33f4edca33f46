name: axel
category: networking
level: Novice
tier: 3
summary: Speed up one download by splitting it across connections
keywords: [download accelerator, parallel download, large file, faster wget, segments]
syntax: axel [OPTION]... URL...
description: >-
  Asks a web or FTP server for several ranges of the same file at once and writes them into place.
  It is a small tool for the case where the server limits each connection.
package: axel
flags:
- {flag: '-n, --num-connections', value: NUM, meaning: Use this many connections}
- {flag: '-o, --output', value: FILE, meaning: Save under this name}
- {flag: '-s, --max-speed', value: BYTES, meaning: Aim for this many bytes a second}
examples:
- code: axel -n 8 https://example.com/debian.iso
  explain: Download https://example.com/debian.iso over 8 connections
- code: axel -o disk.iso https://example.com/debian.iso
  explain: Download https://example.com/debian.iso in segments and save it as disk.iso
- code: axel -s 500000 https://example.com/debian.iso
  explain: Download https://example.com/debian.iso in segments at 500000 bytes a second
tips:
- Several addresses are taken as mirrors of one file, not as separate downloads.
related: [aria2c, wget, curl]
twins: [aria2c]
