name: vgcreate
category: disks-hardware
level: Advanced
tier: 3
summary: Pool physical volumes into a new LVM volume group
keywords: [lvm, storage pool, combine disks, volume group, merge drives]
syntax: vgcreate [OPTION]... GROUP DEVICE...
description: >-
  Joins one or more disks into a named pool from which logical volumes are carved.
package: lvm2
flags:
  - flag: -s, --physicalextentsize
    value: SIZE
    meaning: Set the unit in which space is handed out
  - flag: --addtag
    value: TAG
    meaning: Attach a tag to the group
  - flag: -t, --test
    meaning: Rehearse without writing metadata
examples:
  - code: sudo vgcreate vg0 /dev/sdb1
    explain: Create the volume group vg0 from /dev/sdb1
    destructive: true
  - code: sudo vgcreate vg0 /dev/sdb /dev/sdc
    explain: Pool /dev/sdb and /dev/sdc as the new volume group vg0
    destructive: true
  - code: sudo vgcreate -s 16M vg0 /dev/sdb1
    explain: Create the volume group vg0 on /dev/sdb1 with 16M extents
    destructive: true
tips:
  - 'Pooling adds no redundancy: a volume that spans two disks is ruined if either fails.'
related: [pvcreate, lvcreate, vgs, vgextend]
