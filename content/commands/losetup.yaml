name: losetup
category: disks-hardware
level: Advanced
tier: 3
summary: Present an image file as a block device
keywords: [loop device, disk image, attach img, virtual disk, raspberry pi image]
syntax: losetup [OPTION]... [LOOPDEV] [FILE]
description: >-
  Connects a file to /dev/loopN so that partitioning, formatting and mounting tools treat it as a
  disk.
package: mount
flags:
  - flag: -f, --find
    meaning: Use the first free device
  - flag: --show
    meaning: Print the device that was chosen
  - flag: -P, --partscan
    meaning: Create devices for the partitions inside
  - flag: -l, --list
    meaning: Show the devices in use
  - flag: -d, --detach
    value: LOOPDEV
    meaning: Disconnect this device
examples:
  - code: sudo losetup -fP --show disk.img
    explain: Attach disk.img to the first free loop device, scan its partitions and print its name
  - code: losetup -l
    explain: List the loop devices in use
    also:
      - losetup
      - losetup -a
  - code: sudo losetup -d /dev/loop0
    explain: Disconnect the loop device /dev/loop0
tips:
  - An image on a loop device is a safe place to practise fdisk, LVM and RAID.
related: [mount, truncate, fdisk]
