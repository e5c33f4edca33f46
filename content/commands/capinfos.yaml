name: capinfos
category: network-security
level: Intermediate
tier: 3
summary: Summarise the size and time span of a capture file
keywords: [pcap statistics, packet count, capture duration, data rate, wireshark]
syntax: capinfos [OPTION]... FILE...
description: >-
  Reports how many packets a capture holds, when it began and ended, and its average rate. Check it
  first to learn whether a file covers the moment that you care about.
package: wireshark-common
flags:
- {flag: -c, meaning: Show the number of packets}
- {flag: -u, meaning: Show the duration}
- {flag: -a, meaning: Show the time of the first packet}
- {flag: -e, meaning: Show the time of the last packet}
examples:
- code: capinfos lab.pcap
  explain: Summarise the capture lab.pcap
- code: capinfos -c lab.pcap
  explain: Count the packets in lab.pcap
- code: capinfos -a -e lab.pcap
  explain: Show the times of the first and last packets in lab.pcap
tips:
- Times are shown in your own zone; put TZ=UTC in front to compare them with server logs.
related: [editcap, tshark, tcpdump]
