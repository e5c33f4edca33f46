title: The three layers of LVM
commands:
  - name: pvcreate
    purpose: Marks a disk for LVM's use.
    keyFlags: -t, -y
    pickWhen: A new disk has arrived.
  - name: vgcreate
    purpose: Pools marked disks under a name.
    keyFlags: -s, -t
    pickWhen: You are starting a new pool.
  - name: lvcreate
    purpose: Cuts a usable volume from the pool.
    keyFlags: -L, -l, -n, -s
    pickWhen: You need something to format and mount.
