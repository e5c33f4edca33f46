name: update-rc.d
category: system-administration
level: Advanced
tier: 3
summary: Choose which System V init scripts start at boot
keywords: [sysvinit, runlevel links, autostart, chkconfig, rc scripts]
syntax: update-rc.d [-f] NAME defaults|enable|disable|remove
description: >-
  Maintains the links in /etc/rcN.d that tie scripts in /etc/init.d to run levels.
successor: systemctl
package: init-system-helpers
flags:
  - flag: -f
    meaning: Remove the links even though the script still exists
examples:
  - code: sudo update-rc.d app defaults
    explain: Install the default boot links for the init script app
  - code: sudo update-rc.d nginx disable
    explain: Stop the init script nginx from starting at boot
    also:
      - sudo systemctl disable nginx
  - code: sudo update-rc.d -f app remove
    explain: Force the removal of the boot links of the init script app
    destructive: true
tips:
  - 'Prefer disable to remove: a package upgrade puts removed links back.'
related: [service, runlevel, systemctl]
twins: [systemctl]
