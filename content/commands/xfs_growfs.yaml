name: xfs_growfs
category: disks-hardware
level: Advanced
tier: 3
summary: Enlarge a mounted XFS filesystem
keywords: [expand xfs, resize, more space, online grow, extend filesystem]
syntax: xfs_growfs [OPTION]... MOUNTPOINT
description: >-
  Extends XFS into space added to its partition or logical volume, while it stays in use.
package: xfsprogs
flags:
  - flag: -d
    meaning: Take all the room on the device
  - flag: -D
    value: BLOCKS
    meaning: Grow to this many filesystem blocks
  - flag: -n
    meaning: Print the geometry and change nothing
examples:
  - code: sudo xfs_growfs /data
    explain: Grow the XFS filesystem mounted at /data to fill its device
    also:
      - sudo xfs_growfs -d /data
  - code: sudo xfs_growfs -n /data
    explain: Show the XFS geometry of /data without growing it
  - code: sudo xfs_growfs -D 5242880 /data
    explain: Grow the XFS filesystem at /data to 5242880 blocks
tips:
  - It works only on a mounted filesystem, so give it the mount point.
related: [mkfs.xfs, lvextend, resize2fs]
twins: [lvextend, resize2fs]
