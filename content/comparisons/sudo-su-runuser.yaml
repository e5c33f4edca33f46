title: Acting as another user
commands:
  - name: sudo
    purpose: Runs a command after checking your own password.
    keyFlags: -u, -i, -l
    pickWhen: You administer day to day and want each action logged.
  - name: su
    purpose: Opens a shell with the target's password.
    keyFlags: -l, -c, -s
    pickWhen: There is no sudo, or you are not allowed to use it.
  - name: runuser
    purpose: Drops from root without any password.
    keyFlags: -u, -l
    pickWhen: A root script must do one step as someone else.
