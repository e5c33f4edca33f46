name: tload
category: processes-monitoring
level: Intermediate
tier: 3
summary: Draw the load average as a scrolling text graph
keywords: [load graph, chart, ascii, trend, busy]
syntax: tload [OPTION]... [TTY]
description: >-
  Plots the system load across the terminal, which is enough to keep an eye on a long build from a
  spare pane.
package: procps
flags:
  - flag: -d, --delay
    value: SECONDS
    meaning: Set the pause between points
  - flag: -s, --scale
    value: NUMBER
    meaning: Set the vertical scale
  - flag: -V, --version
    meaning: Print the release number
examples:
  - code: tload
    explain: Graph the load average in the terminal
  - code: tload -d 1
    explain: Graph the load average with a point every 1 second
  - code: tload -s 4
    explain: Graph the load average with a vertical scale of 4
tips:
  - It has no quit key; leave with Ctrl+C.
related: [top, uptime, btop]
twins: [uptime, btop]
