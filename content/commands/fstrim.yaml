name: fstrim
category: disks-hardware
level: Advanced
tier: 3
summary: Tell an SSD which blocks are no longer in use
keywords: [trim, discard, ssd maintenance, thin provisioning, reclaim space]
syntax: fstrim [OPTION]... MOUNTPOINT | -a
description: >-
  Reports a filesystem's free space to the drive beneath, which keeps SSDs fast and lets virtual
  disks shrink.
package: util-linux
flags:
  - flag: -a, --all
    meaning: Cover every mounted filesystem that supports it
  - flag: -v, --verbose
    meaning: Report the amount discarded
  - flag: -n, --dry-run
    meaning: Do everything but the discard itself
examples:
  - code: sudo fstrim -v /
    explain: Discard the unused blocks of / and report the amount
  - code: sudo fstrim -a
    explain: Discard unused blocks on all mounted filesystems
  - code: sudo fstrim -n /home
    explain: Rehearse discarding the unused blocks of /home
tips:
  - A weekly fstrim.timer is often running already; look in systemctl list-timers before adding your
    own.
related: [lsblk, nvme, hdparm]
