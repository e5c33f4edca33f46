name: systemd-tmpfiles
category: system-administration
level: Expert
tier: 3
summary: Create and clean up temporary paths from tmpfiles.d rules
keywords: [tmp cleanup, run directory, volatile files, old temp files, purge temp folder]
syntax: systemd-tmpfiles OPTION... [CONFIG]...
description: >-
  Applies the rules that recreate folders under /run at boot and age out old temporary files.
package: systemd
flags:
  - flag: --create
    meaning: Make the paths that the rules describe
  - flag: --clean
    meaning: Delete contents past their set age
  - flag: --cat-config
    meaning: Print all the rules
examples:
  - code: sudo systemd-tmpfiles --create
    explain: Create every path described in tmpfiles.d
  - code: sudo systemd-tmpfiles --clean
    explain: Delete temporary files past their configured age
    destructive: true
  - code: systemd-tmpfiles --cat-config
    explain: Print all tmpfiles.d rules
tips:
  - A folder made by hand under /run is gone after a reboot; a line in /etc/tmpfiles.d brings it
    back each time.
related: [systemctl, mktemp, logrotate]
