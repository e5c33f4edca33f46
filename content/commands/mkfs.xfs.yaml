name: mkfs.xfs
category: disks-hardware
level: Advanced
tier: 3
summary: Create an XFS filesystem
keywords: [format xfs, large files, red hat, server storage, new volume]
syntax: mkfs.xfs [OPTION]... DEVICE
description: >-
  Formats a device with XFS, which handles big files and parallel writers well and is the default on
  Red Hat systems.
package: xfsprogs
flags:
  - flag: -L
    value: LABEL
    meaning: Name the volume, in up to 12 characters
  - flag: -f
    meaning: Overwrite an existing filesystem
  - flag: -N
    meaning: Print the parameters without writing
examples:
  - code: sudo mkfs.xfs -L data /dev/sdb1
    explain: Format /dev/sdb1 as XFS with the label data
    destructive: true
  - code: sudo mkfs.xfs -f /dev/sdb1
    explain: Format /dev/sdb1 as XFS even though it holds a filesystem
    destructive: true
  - code: sudo mkfs.xfs -N /dev/sdb1
    explain: Preview the XFS parameters for /dev/sdb1
tips:
  - XFS grows easily but cannot in practice be shrunk, so start small on LVM.
related: [xfs_growfs, xfs_repair, mkfs]
twins: [mkfs]
