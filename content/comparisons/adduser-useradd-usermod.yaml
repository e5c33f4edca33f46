title: Creating and changing accounts
commands:
  - name: adduser
    purpose: Walks you through a new account.
    keyFlags: --system, --disabled-password
    pickWhen: You are adding a person by hand on Debian or Ubuntu.
  - name: useradd
    purpose: Creates exactly what the options say.
    keyFlags: -m, -s, -G
    pickWhen: You are writing a script for any distribution.
  - name: usermod
    purpose: Alters an account that exists.
    keyFlags: -a, -G, -s, -L
    pickWhen: Someone needs another group, shell or name.
