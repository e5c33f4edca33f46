name: sfdisk
category: disks-hardware
level: Advanced
tier: 3
summary: Dump, restore or script a partition table as text
keywords: [backup partition table, copy layout, automate partitioning, clone table, save disk layout]
syntax: sfdisk [OPTION]... DEVICE
description: >-
  Reads a layout from standard input and writes it to a disk, and prints an existing layout in the
  same format.
package: fdisk
flags:
  - flag: -d, --dump
    meaning: Print the table in a form that can be read back
  - flag: -l, --list
    meaning: Print the table for people
  - flag: -n, --no-act
    meaning: Do everything except write
  - flag: --delete
    meaning: Remove the numbered partitions, or all of them
examples:
  - code: sudo sfdisk -d /dev/sda > table.txt
    explain: Dump the partition table of /dev/sda into table.txt
  - code: sudo sfdisk /dev/sdb < table.txt
    explain: Write the partition layout in table.txt to /dev/sdb
    destructive: true
  - code: sudo sfdisk --delete /dev/sdb 2
    explain: Delete partition 2 of /dev/sdb without a dialogue
    destructive: true
tips:
  - A dump carries the disk and partition IDs. Remove them before applying it to a second disk in
    the same machine.
related: [partprobe, sgdisk, fdisk, parted]
twins: [sgdisk, fdisk, parted]
