title: Controlling services
commands:
  - name: systemctl
    purpose: Manages systemd units, now and at boot.
    keyFlags: --now, --failed, --user
    pickWhen: The machine runs systemd, as most do.
  - name: service
    purpose: Starts and stops services under systemd or System V init.
    keyFlags: --status-all
    pickWhen: You are in a container or on an older system.
