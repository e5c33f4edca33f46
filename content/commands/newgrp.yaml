name: newgrp
category: system-administration
level: Intermediate
tier: 3
summary: Start a shell with a different primary group
keywords: [switch group, apply new group, without logging out, refresh groups, activate docker group]
syntax: newgrp [-] [GROUP]
description: >-
  Opens a subshell in which new files belong to the chosen group. It also lets you use a group that
  you have just joined without logging in again.
package: login
examples:
  - code: newgrp developers
    explain: Start a shell whose primary group is developers
  - code: newgrp - developers
    explain: Switch to the group developers with a fresh login environment
  - code: newgrp
    explain: Start a shell with your default primary group
tips:
  - It affects this one terminal, and exit takes you back to the shell you had.
related: [groups, id, usermod]
