name: pvs
category: disks-hardware
level: Advanced
tier: 3
summary: List the disks that LVM uses as physical volumes
keywords: [lvm, physical volumes, which disks, pvdisplay, member drives]
syntax: pvs [OPTION]... [DEVICE]...
description: >-
  Prints a row for each disk given to LVM, with its group and unallocated space.
package: lvm2
flags:
  - flag: -a, --all
    meaning: Include devices that LVM does not use
  - flag: -o, --options
    value: COLUMNS
    meaning: Choose the columns; a leading plus adds to the usual ones
  - flag: --segments
    meaning: Print a row for each allocated or free range
examples:
  - code: sudo pvs
    explain: List the LVM physical volumes
  - code: sudo pvs -o +pv_used
    explain: List physical volumes with the extra column pv_used
  - code: sudo pvs -a
    explain: List physical volumes together with devices not set up for LVM
tips:
  - After a virtual disk has been enlarged, the size here stays the same until you run pvresize.
related: [vgs, lvs, pvcreate]
