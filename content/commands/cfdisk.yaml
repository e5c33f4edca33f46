name: cfdisk
category: disks-hardware
level: Intermediate
tier: 3
summary: Partition a disk from a full-screen, arrow-key menu
keywords: [easy partitioning, menu, curses, free space, new partition]
syntax: cfdisk [OPTION]... [DEVICE]
description: >-
  Lists partitions and gaps on screen with buttons to add, resize and delete. It is the gentlest way
  to partition without a desktop.
package: fdisk
flags:
  - flag: -z, --zero
    meaning: Start from an empty table in memory
  - flag: -r, --read-only
    meaning: Look without being able to save
  - flag: -L, --color
    value: '[WHEN]'
    meaning: Control the use of colour
examples:
  - code: sudo cfdisk /dev/sdb
    explain: Partition /dev/sdb from a full-screen menu
    destructive: true
  - code: sudo cfdisk -z /dev/sdb
    explain: Open the partition menu for /dev/sdb with an empty table
    destructive: true
  - code: sudo cfdisk -r /dev/sdb
    explain: Browse the partition menu for /dev/sdb read-only
tips:
  - Saving needs the whole word yes; a lone y is treated as a refusal.
related: [lsblk, fdisk, parted, gdisk, sfdisk, sgdisk]
twins: [fdisk, parted, gdisk, sfdisk, sgdisk]
