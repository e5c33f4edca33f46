name: update-grub
category: system-administration
level: Intermediate
tier: 2
summary: Rebuild Debian's boot menu in its standard place
keywords: [apply grub settings, boot menu, kernel parameters, timeout, dual boot, change the boot menu]
syntax: update-grub
description: >-
  Debian's shorthand for running grub-mkconfig with /boot/grub/grub.cfg as the output. Run it after
  editing /etc/default/grub.
package: grub2-common
examples:
  - code: sudo update-grub
    explain: Apply changes in /etc/default/grub to the boot menu
    also:
      - sudo grub-mkconfig -o /boot/grub/grub.cfg
    destructive: true
tips:
  - Hand edits to grub.cfg are lost each time this runs, which includes every kernel upgrade.
related: [grub-install, update-initramfs, grub-mkconfig]
twins: [grub-mkconfig]
