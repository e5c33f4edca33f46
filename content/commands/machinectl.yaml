name: machinectl
category: containers-cloud
level: Advanced
tier: 3
summary: Manage the containers and VMs registered with systemd
keywords: [nspawn, list machines, container shell, systemd containers, images]
syntax: machinectl COMMAND [NAME]
description: >-
  Starts the trees under /var/lib/machines as services, lists what is running and opens shells in
  them.
package: systemd-container
flags:
- {flag: '-H, --host', value: HOST, meaning: Act on this remote machine over SSH}
- {flag: '-l, --full', meaning: Do not shorten long lines}
- {flag: --no-pager, meaning: Print straight to the terminal}
subcommands:
- {name: list, meaning: Show the running machines}
- {name: start, meaning: Boot a container as a service}
- {name: shell, meaning: Open a shell inside a machine}
- {name: poweroff, meaning: Shut a container down cleanly}
examples:
- code: machinectl list
  explain: List the running machines registered with systemd
  also:
  - machinectl
- code: sudo machinectl start lab
  explain: Boot the systemd container lab
- code: sudo machinectl shell lab
  explain: Open a shell in the systemd container lab
tips:
- shell needs D-Bus running inside the container, which a minimal tree lacks until you install dbus.
related: [systemd-nspawn, systemctl, lxc-ls]
