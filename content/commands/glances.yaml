name: glances
category: processes-monitoring
level: Novice
tier: 3
summary: See system health on one screen, locally or in a browser
keywords: [dashboard, overview, web monitor, alerts, remote monitoring]
syntax: glances [OPTION]...
description: >-
  Gathers CPU, memory, disks, network, sensors and containers on one page and colours whatever
  crosses a threshold.
package: glances
flags:
  - flag: -t, --time
    value: SECONDS
    meaning: Set the refresh interval
  - flag: -w, --webserver
    meaning: Serve the display as a web page
  - flag: -B, --bind
    value: ADDRESS
    meaning: Listen on this address
  - flag: -c, --client
    value: HOST
    meaning: Show the figures from a remote server
examples:
  - code: glances -t 5
    explain: Open the all-in-one health overview, refreshing every 5 seconds
  - code: glances -w -B 127.0.0.1
    explain: Serve the health overview as a web page on 127.0.0.1 only
  - code: glances -c server.example.com
    explain: Show the health overview served by server.example.com
tips:
  - The web mode listens on every interface with no password unless you say otherwise, so bind it to
    localhost.
related: [sensors, htop, btop, top, nmon, atop]
twins: [htop, btop, top, nmon, atop]
