- id: order
  type: mistake
  goal: attach the partition /dev/sdb1 at /mnt
  code: sudo mount /mnt /dev/sdb1
  answer: The device has to come first
  wrong:
    - The type always has to be given with -t
    - The device has to be the whole disk
    - It has to be listed in /etc/fstab first
  explanation: mount takes what to attach and then where.
- type: task
  explain: Attach /dev/sdb1 at /mnt as the type vfat, read-only
  code: sudo mount -t vfat -r /dev/sdb1 /mnt
  also: [sudo mount -t vfat -o ro /dev/sdb1 /mnt]
