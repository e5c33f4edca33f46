name: lsmem
category: disks-hardware
level: Intermediate
tier: 3
summary: List ranges of physical memory and whether they are online
keywords: [ram blocks, hotplug, installed memory, memory ranges, offline ram]
syntax: lsmem [OPTION]...
description: >-
  Shows memory as the kernel divides it into blocks, which matters on virtual machines that gain RAM
  while running.
package: util-linux
flags:
  - flag: -a, --all
    meaning: List every block separately
  - flag: -b, --bytes
    meaning: Give sizes as exact numbers
  - flag: -J, --json
    meaning: Print machine-readable output
examples:
  - code: lsmem
    explain: List the ranges of physical memory
  - code: lsmem -a
    explain: List every physical memory block separately
  - code: lsmem -b
    explain: List physical memory ranges with sizes in bytes
tips:
  - If newly added RAM is missing from free, look here for blocks that are still offline.
related: [lscpu, free, dmidecode]
twins: [free, dmidecode]
