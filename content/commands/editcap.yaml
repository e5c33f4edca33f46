name: editcap
category: network-security
level: Advanced
tier: 3
summary: Split, trim or convert a packet capture file
keywords: [pcap too large, pcapng to pcap, remove duplicates, cut capture, wireshark]
syntax: editcap [OPTION]... INPUT OUTPUT [PACKET_RANGE]...
description: >-
  Copies a capture while dropping packets, dividing it or changing its format. It makes a huge
  capture small enough to open or to attach to a report.
package: wireshark-common
flags:
- {flag: -c, value: COUNT, meaning: Split into files of this many packets}
- {flag: -F, value: FORMAT, meaning: Write this file format}
- {flag: -r, meaning: Keep the listed packets instead of dropping them}
- {flag: -d, meaning: Drop duplicate packets}
examples:
- code: editcap -c 1000 lab.pcap part.pcap
  explain: Split lab.pcap into files of 1000 packets, named after part.pcap
- code: editcap -F pcap lab.pcapng lab.pcap
  explain: Convert lab.pcapng to the pcap format as lab.pcap
- code: editcap -r lab.pcap first.pcap 1-50
  explain: Keep only packets 1-50 of lab.pcap, writing them to first.pcap
tips:
- Packet numbers that you list are the ones removed, unless you add -r.
related: [capinfos, tshark, tcpdump]
