name: runlevel
category: system-administration
level: Intermediate
tier: 3
summary: Print the previous and current System V operating mode
keywords: [init level, boot target, sysvinit, graphical or text, current mode]
syntax: runlevel
description: >-
  Prints two characters: the level before and the level now. Under systemd, 3 stands for the
  multi-user target and 5 for the graphical one.
successor: systemctl
package: systemd-sysv
examples:
  - code: runlevel
    explain: Print the previous and current System V level
    also:
      - who -r
tips:
  - An N in first place means that the level has not changed since boot.
related: [init, systemctl, who]
twins: [who]
