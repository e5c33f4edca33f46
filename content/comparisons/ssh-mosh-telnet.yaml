title: Remote shells
commands:
- name: ssh
  purpose: Gives an encrypted login, commands and tunnels.
  keyFlags: -p, -i, -L, -J
  pickWhen: Nearly always; every server has it.
- name: mosh
  purpose: Keeps a session alive as your network changes.
  keyFlags: --ssh, -p
  pickWhen: You work from a phone or a poor connection.
- name: telnet
  purpose: Opens a session with no encryption.
  keyFlags: -l, -e
  pickWhen: Old equipment on a trusted network offers nothing else.
