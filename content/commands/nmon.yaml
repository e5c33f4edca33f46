name: nmon
category: processes-monitoring
level: Advanced
tier: 3
summary: Toggle performance panels live or capture them to a CSV file
keywords: [performance capture, spreadsheet, benchmark record, monitor, aix]
syntax: nmon [-f] [-s SECONDS] [-c COUNT]
description: >-
  Starts with an empty screen on which single keys add CPU, memory, disk and network panels. It can
  also record unattended during a load test.
package: nmon
flags:
  - flag: -f
    meaning: Record to a file in the background
  - flag: -s
    value: SECONDS
    meaning: Set the pause between snapshots
  - flag: -c
    value: COUNT
    meaning: Take this many snapshots
  - flag: -t
    meaning: Include the busiest processes in the recording
examples:
  - code: nmon
    explain: Open the monitor whose panels you toggle with single keys
  - code: nmon -f -s 30 -c 120
    explain: Record a performance snapshot to a file every 30 seconds, 120 times
  - code: nmon -f -t
    explain: Record performance to a file, including the busiest processes
tips:
  - 'Put -f first: it resets the interval and count to its own defaults.'
related: [vmstat, atop, sar, glances, top, htop]
twins: [atop, sar, glances, top, htop, btop]
