name: aria2c
category: networking
level: Intermediate
tier: 3
summary: Download in parallel from mirrors, torrents or metalinks
keywords: [download manager, bittorrent, magnet link, fast download, multiple connections]
syntax: aria2c [OPTION]... URL|TORRENT...
description: >-
  Splits a download into pieces and fetches them at once, from one server, several mirrors or
  BitTorrent peers. It pays off for big files when each connection is slow.
package: aria2
flags:
- {flag: '-x, --max-connection-per-server', value: NUM, meaning: Open up to this many connections to one server}
- {flag: '-i, --input-file', value: FILE, meaning: Read the addresses from this file}
- {flag: '-j, --max-concurrent-downloads', value: NUM, meaning: Fetch this many files at a time}
- {flag: '-d, --dir', value: DIR, meaning: Save into this directory}
- {flag: '-c, --continue', meaning: Resume a file that another program began}
examples:
- code: aria2c -x 4 https://example.com/debian.iso
  explain: Download https://example.com/debian.iso over up to 4 connections to the server
  also:
  - axel -n 4 https://example.com/debian.iso
- code: aria2c -j 3 -i urls.txt
  explain: Download the addresses in urls.txt, 3 at a time
- code: aria2c -d downloads debian.torrent
  explain: Download the contents of debian.torrent into the directory downloads
tips:
- 'Keep the .aria2 file beside an unfinished download: it records which pieces have arrived.'
related: [wget, curl, axel]
twins: [axel, wget]
