name: e2label
category: disks-hardware
level: Intermediate
tier: 3
summary: Show or change the label of an ext filesystem
keywords: [rename drive, volume name, disk label, ext4 name, name a partition]
syntax: e2label DEVICE [LABEL]
description: >-
  Reads or sets the short name by which an ext filesystem appears in file managers and under
  /dev/disk/by-label.
package: e2fsprogs
examples:
  - code: sudo e2label /dev/sdb1
    explain: Print the label of the ext filesystem on /dev/sdb1
  - code: sudo e2label /dev/sdb1 backup
    explain: Label the ext filesystem on /dev/sdb1 as backup
    also:
      - sudo tune2fs -L backup /dev/sdb1
  - code: sudo e2label /dev/sdb1 ''
    explain: Clear the label of /dev/sdb1 by setting an empty one
    destructive: true
tips:
  - Labels longer than 16 bytes are cut short.
related: [blkid, lsblk, tune2fs]
twins: [tune2fs]
