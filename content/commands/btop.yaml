name: btop
category: processes-monitoring
level: Novice
tier: 3
summary: Graph CPU, memory, disks and network on one terminal dashboard
keywords: [resource monitor, graphs, task manager, pretty, system usage]
syntax: btop [OPTION]...
description: >-
  Draws scrolling graphs of the main resources beside a process list. The recent history makes short
  spikes easy to see.
package: btop
flags:
  - flag: -p, --preset
    value: NUMBER
    meaning: Start with this saved layout, from 0 to 9
  - flag: -t, --tty_on
    meaning: Use 16 colours and simple symbols that suit a bare console
  - flag: --utf-force
    meaning: Start even if no UTF-8 locale is detected
examples:
  - code: btop
    explain: Open the resource dashboard with scrolling graphs
  - code: btop -p 1
    explain: Open the graph dashboard with layout preset 1
  - code: btop --utf-force
    explain: Open the graph dashboard although no UTF-8 locale is detected
tips:
  - The keys 1 to 4 hide and show the CPU, memory, network and process boxes.
related: [free, htop, top, glances, nmon, atop]
twins: [htop, top, glances, nmon, atop]
