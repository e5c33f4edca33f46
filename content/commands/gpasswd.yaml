name: gpasswd
category: system-administration
level: Intermediate
tier: 3
summary: Add or remove the members of a group
keywords: [group membership, remove user from group, group admin, add member, kick out of group]
syntax: gpasswd [OPTION] GROUP
description: >-
  Manages membership from the group's side, with no risk to the other groups that a user is in.
package: passwd
flags:
  - flag: -a, --add
    value: USER
    meaning: Put this user in
  - flag: -d, --delete
    value: USER
    meaning: Take this user out
  - flag: -M, --members
    value: USERS
    meaning: Replace the whole list
  - flag: -A, --administrators
    value: USERS
    meaning: Name who may manage it without root
examples:
  - code: sudo gpasswd -a bob developers
    explain: Add bob to the group developers
    also:
      - sudo usermod -aG developers bob
      - sudo adduser bob developers
  - code: sudo gpasswd -d alice developers
    explain: Remove alice from the group developers
    also:
      - sudo deluser alice developers
    destructive: true
  - code: sudo gpasswd -M alice,bob developers
    explain: Make alice,bob the only members of developers
    destructive: true
tips:
  - Someone you remove keeps the group's access in sessions that are already open.
related: [groups, newgrp, usermod, deluser, adduser]
twins: [usermod, deluser, adduser]
