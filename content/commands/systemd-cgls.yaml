name: systemd-cgls
category: system-administration
level: Advanced
tier: 3
summary: Show processes grouped by control group as a tree
keywords: [cgroup tree, slices, which service owns process, scopes, service hierarchy]
syntax: systemd-cgls [OPTION]... [CGROUP]...
description: >-
  Lists every process under the service or session that it belongs to.
  It tells you which unit started a stray process, and what else would end if you stopped that unit.
package: systemd
flags:
  - flag: -u, --unit
    meaning: Show the subtrees of the named units
  - flag: -l, --full
    meaning: Keep long command lines whole
  - flag: -k
    meaning: Include kernel threads
examples:
  - code: systemd-cgls
    explain: Show the whole control group tree
  - code: systemd-cgls -u ssh.service
    explain: Show the control group of the unit ssh.service
  - code: systemd-cgls -l
    explain: Show the control group tree without shortening lines
tips:
  - A daemon that has detached from its parent looks like an orphan in pstree, but here it stays
    under its service.
related: [systemd-cgtop, systemctl, pstree]
twins: [pstree]
