name: mkfs.fat
category: disks-hardware
level: Intermediate
tier: 2
summary: Format a partition as FAT for USB sticks and EFI
aliases: [mkfs.vfat, mkdosfs]
keywords: [fat32, sd card, windows compatible, format usb, efi partition]
syntax: mkfs.fat [OPTION]... DEVICE
description: >-
  Creates the simple filesystem that cameras, firmware and every operating system can read.
package: dosfstools
flags:
  - flag: -F
    value: BITS
    meaning: Choose the 12, 16 or 32 variant
  - flag: -n
    value: NAME
    meaning: Label the volume, in up to 11 characters
  - flag: -c
    meaning: Look for bad blocks first
examples:
  - code: sudo mkfs.fat -F 32 /dev/sdb1
    explain: Format /dev/sdb1 as FAT32
    destructive: true
  - code: sudo mkfs.fat -F 32 -n PHOTOS /dev/sdb1
    explain: Format /dev/sdb1 as FAT32 with the label PHOTOS
    destructive: true
  - code: sudo mkfs.fat -c /dev/sdb1
    explain: Check /dev/sdb1 for bad blocks and format it as FAT
    destructive: true
tips:
  - FAT32 cannot hold a file of 4 GiB or more, and it stores no Linux owners or permissions.
related: [mount, fdisk, mkfs]
twins: [mkfs]
