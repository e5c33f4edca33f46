name: lxc-ls
category: containers-cloud
level: Intermediate
tier: 3
summary: List the LXC containers on this host
keywords: [container ip, running containers, lxc status, autostart, inventory]
syntax: lxc-ls [OPTION]...
description: >-
  Names the system containers, and can add each one's state and addresses.
package: lxc
flags:
- {flag: '-f, --fancy', meaning: Show a table with states and addresses}
- {flag: --running, meaning: List only running containers}
- {flag: --stopped, meaning: List only stopped containers}
examples:
- code: sudo lxc-ls -f
  explain: Show a table of system containers with states and addresses
- code: sudo lxc-ls --running
  explain: Name the running system containers
- code: sudo lxc-ls --stopped
  explain: Name the stopped system containers
tips:
- It knows nothing of containers made with LXD or Incus, which have their own list commands.
related: [lxc-start, lxc-attach, machinectl]
