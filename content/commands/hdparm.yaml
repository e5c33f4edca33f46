name: hdparm
category: disks-hardware
level: Advanced
tier: 3
summary: Query and tune SATA drives, or time their reads
keywords: [disk speed test, spin down, standby, drive parameters, power saving]
syntax: hdparm [OPTION]... DEVICE...
description: >-
  Talks to a SATA drive's firmware to identify it, change its power saving or take a quick measure
  of read speed.
package: hdparm
flags:
  - flag: -I
    meaning: Print the drive's detailed identification
  - flag: -t
    meaning: Time sequential reads from the drive
  - flag: -C
    meaning: Show whether it is spinning
  - flag: -y
    meaning: Put it into standby now
examples:
  - code: sudo hdparm -t /dev/sda
    explain: Time sequential reads from /dev/sda
  - code: sudo hdparm -I /dev/sda
    explain: Print the detailed SATA identification of /dev/sda
  - code: sudo hdparm -y /dev/sdb
    explain: Spin /dev/sdb down into standby
tips:
  - Several of its other options can destroy data or the drive, and some differ from safe ones only
    by case.
related: [lsblk, smartctl, fio, nvme]
twins: [smartctl, fio, nvme]
