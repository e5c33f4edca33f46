title: Identifying disks and mounts
commands:
  - name: lsblk
    purpose: Draws drives and their partitions.
    keyFlags: -f, -o, -d
    pickWhen: You need a device's name, mounted or not.
  - name: blkid
    purpose: Reads UUIDs and labels.
    keyFlags: -s, -o, -L
    pickWhen: You are writing a line of /etc/fstab.
  - name: findmnt
    purpose: Lists what is mounted and how.
    keyFlags: -T, -t, --verify
    pickWhen: You care about mount points and their options.
