name: slabtop
category: processes-monitoring
level: Expert
tier: 3
summary: Watch the kernel's own memory caches live
keywords: [slab, kernel memory, dentry, inode cache, missing ram]
syntax: slabtop [OPTION]...
description: >-
  Ranks the pools in which the kernel keeps its objects. Look here when memory is used but no
  process accounts for it.
package: procps
flags:
  - flag: -s, --sort
    value: LETTER
    meaning: Choose the order, such as c for cache size
  - flag: -o, --once
    meaning: Print one report and quit
  - flag: -d, --delay
    value: SECONDS
    meaning: Set the pause between refreshes
examples:
  - code: sudo slabtop -s c
    explain: Watch the kernel caches ordered by c, cache size
  - code: sudo slabtop -o
    explain: Print the kernel cache table once
  - code: sudo slabtop -d 10
    explain: Watch the kernel caches, refreshing every 10 seconds
tips:
  - A huge dentry cache is usually harmless, since the kernel shrinks it when programs need the room.
related: [free, vmstat, top]
