name: partprobe
category: disks-hardware
level: Advanced
tier: 3
summary: Make the kernel reread a partition table
keywords: [rescan partitions, refresh, without reboot, new partition missing, detect new partition]
syntax: partprobe [OPTION]... [DEVICE]...
description: >-
  Tells the running system that a disk's layout has changed, so that new partitions appear under
  /dev.
package: parted
flags:
  - flag: -s, --summary
    meaning: Print the devices and their partitions
  - flag: -d, --dry-run
    meaning: Leave the kernel's view unchanged
  - flag: -v, --version
    meaning: Print the release number
examples:
  - code: sudo partprobe /dev/sdb
    explain: Reload the partition table of /dev/sdb
  - code: sudo partprobe
    explain: Reload the partition tables of all disks
  - code: sudo partprobe -d -s
    explain: Summarise all partition tables without informing the kernel
tips:
  - A mounted partition cannot be moved or dropped from the kernel's view; unmount it first.
related: [fdisk, parted, lsblk]
