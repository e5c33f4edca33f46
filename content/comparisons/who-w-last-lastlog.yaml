title: Who has been logged in?
commands:
  - name: who
    purpose: Lists the present logins.
    keyFlags: -b, -H, -q
    pickWhen: You just want names and terminals.
  - name: w
    purpose: Adds idle time and current command.
    keyFlags: -h, -s
    pickWhen: You want to know whether a reboot would interrupt anyone.
  - name: last
    purpose: Lists past sessions and reboots.
    keyFlags: -n, -s, -x
    pickWhen: You are reconstructing what happened.
  - name: lastlog
    purpose: Gives each account's latest login.
    keyFlags: -u, -b
    pickWhen: You are looking for dormant accounts.
