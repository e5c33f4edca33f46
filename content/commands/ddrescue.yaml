name: ddrescue
category: disks-hardware
level: Advanced
tier: 3
summary: Recover as much data as possible from a failing drive
keywords: [data recovery, dying disk, read errors, scratched cd, salvage]
syntax: ddrescue [OPTION]... INPUT OUTPUT [MAPFILE]
description: >-
  Copies the readable areas first and returns to the bad ones later, keeping a map so that it can
  stop and resume.
package: gddrescue
flags:
  - flag: -n, --no-scrape
    meaning: Skip the slow sector-by-sector phase
  - flag: -r, --retry-passes
    value: COUNT
    meaning: Try bad sectors this many more times
  - flag: -d, --idirect
    meaning: Read past the kernel's cache
  - flag: -f, --force
    meaning: Allow the output to be a device
examples:
  - code: sudo ddrescue -n /dev/sdb disk.img rescue.map
    explain: Salvage /dev/sdb into disk.img with the map rescue.map, skipping scraping
  - code: sudo ddrescue -r 3 /dev/sdb disk.img rescue.map
    explain: Retry the bad sectors of /dev/sdb 3 times into disk.img with the map rescue.map
  - code: sudo ddrescue -f /dev/sdb /dev/sdc rescue.map
    explain: Salvage /dev/sdb straight onto the device /dev/sdc with the map rescue.map
    destructive: true
tips:
  - Run repairs on the copy, never on the dying original. Debian calls the package gddrescue.
related: [smartctl, badblocks, dd]
twins: [dd]
