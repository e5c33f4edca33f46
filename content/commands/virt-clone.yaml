name: virt-clone
category: containers-cloud
level: Advanced
tier: 3
summary: Duplicate a libvirt virtual machine and its disks
keywords: [copy vm, template, kvm clone, new guest, duplicate]
syntax: virt-clone -o ORIGINAL [OPTION]...
description: >-
  Copies a stopped machine's disks and definition, giving the copy its own UUID and MAC address.
package: virtinst
flags:
- {flag: '-o, --original', value: NAME, meaning: Copy this machine}
- {flag: '-n, --name', value: NAME, meaning: Call the copy this}
- {flag: '-f, --file', value: PATH, meaning: Put the new disk here}
- {flag: --auto-clone, meaning: Choose any missing names automatically}
examples:
- code: sudo virt-clone -o lab --auto-clone
  explain: Duplicate the machine lab, with names chosen automatically
- code: sudo virt-clone -o lab -n lab2 --auto-clone
  explain: Duplicate the machine lab as lab2, with disk names chosen automatically
- code: sudo virt-clone -o lab -n lab2 -f /srv/lab2.qcow2
  explain: Duplicate the machine lab as lab2, with its disk at /srv/lab2.qcow2
tips:
- Nothing inside the disk changes, so the copy shares the original's host name, machine ID and SSH host keys.
related: [virsh, virt-install, qemu-img]
