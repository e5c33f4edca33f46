title: Choosing a filesystem to create
commands:
  - name: mke2fs
    purpose: Creates ext4 and its forebears.
    keyFlags: -t, -L, -m
    pickWhen: You want a dependable Linux default that can also shrink.
  - name: mkfs.xfs
    purpose: Creates XFS.
    keyFlags: -L, -f
    pickWhen: The volume is large, busy and will only ever grow.
  - name: mkfs.fat
    purpose: Creates FAT.
    keyFlags: -F, -n
    pickWhen: Firmware, cameras or other systems must read it.
