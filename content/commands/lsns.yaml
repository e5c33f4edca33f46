name: lsns
category: processes-monitoring
level: Expert
tier: 3
summary: List the kernel namespaces in use
keywords: [container isolation, network namespace, pid namespace, sandbox, which container]
syntax: lsns [OPTION]... [NAMESPACE]
description: >-
  Shows the isolated views of the system from which containers are built, and the first process in
  each.
package: util-linux
flags:
  - flag: -t, --type
    value: TYPE
    meaning: Show one kind, such as net, mnt or pid
  - flag: -p, --task
    value: PID
    meaning: Show those that this process belongs to
  - flag: -J, --json
    meaning: Print machine-readable output
examples:
  - code: sudo lsns
    explain: List every namespace on the system
  - code: sudo lsns -t net
    explain: List the namespaces of type net
  - code: lsns -p 1234
    explain: List the namespaces of process 1234
tips:
  - Without root you see only the namespaces of your own processes, with no warning that others
    exist.
related: [ps, docker, chroot]
