name: vgs
category: disks-hardware
level: Advanced
tier: 3
summary: List LVM volume groups and their free space
keywords: [lvm, pool size, unallocated, vgdisplay, room left in pool]
syntax: vgs [OPTION]... [GROUP]...
description: >-
  Summarises each pool in one row. Look here to learn whether a volume has room to grow.
package: lvm2
flags:
  - flag: -o, --options
    value: COLUMNS
    meaning: Choose the columns
  - flag: --units
    value: UNIT
    meaning: Give all sizes in this unit
  - flag: --noheadings
    meaning: Leave out the column titles
examples:
  - code: sudo vgs
    explain: List the LVM volume groups
  - code: sudo vgs --units g vg0
    explain: Show the volume group vg0 with sizes in the unit g
  - code: sudo vgs -o vg_name,vg_free
    explain: List volume groups with only the columns vg_name,vg_free
tips:
  - VFree is space not yet given to any volume. It says nothing about how full the filesystems are.
related: [pvs, lvs, vgextend]
