title: Keeping a job alive after logout
commands:
  - name: nohup
    purpose: Makes a command ignore the hang-up signal.
    keyFlags: none
    pickWhen: You are about to start a long job and need only its log.
  - name: setsid
    purpose: Starts a command in a session of its own.
    keyFlags: -f, -w
    pickWhen: The job must be cut off from your terminal's signals altogether.
  - name: systemd-run
    purpose: Runs a command as a temporary service.
    keyFlags: --unit, -p, --user
    pickWhen: You want status, logs and resource limits as well.
