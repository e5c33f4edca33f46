title: Running something later
commands:
  - name: crontab
    purpose: Repeats a job on a timetable.
    keyFlags: -e, -l, -u
    pickWhen: It must run regularly on a machine that stays on.
  - name: at
    purpose: Runs a job once at a set time.
    keyFlags: -f, -l, -c
    pickWhen: It is a one-off.
  - name: anacron
    purpose: Catches up on missed jobs that are a day or more apart.
    keyFlags: -f, -n, -T
    pickWhen: The machine is often off at the planned hour.
