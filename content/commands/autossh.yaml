name: autossh
category: networking
level: Advanced
tier: 3
summary: Restart an SSH tunnel whenever it drops
keywords: [persistent tunnel, reconnect, keep alive, reverse tunnel, port forward]
syntax: autossh [-M PORT] [-f] [SSH_OPTION]... [USER@]HOST
description: >-
  Starts ssh, watches it and starts it again if the connection dies. Options that it does not know
  go to ssh. It keeps a port forward up unattended, so the login must work with a key and no prompt.
package: autossh
flags:
- {flag: -M, value: PORT, meaning: Test the link through this port and the next; 0 turns that off}
- {flag: -f, meaning: Move to the background before connecting}
- {flag: -V, meaning: Print the version}
examples:
- code: autossh -M 20000 alice@server.example.com
  explain: Keep reconnecting to server.example.com as alice, monitoring through port 20000
- code: autossh -M 0 tunnel
  explain: Keep reconnecting to the host saved as tunnel, with the monitoring port off
- code: autossh -M 0 -f tunnel
  explain: Keep the host saved as tunnel connected in the background, with the monitoring port off
tips:
- With -M 0, set ServerAliveInterval in ~/.ssh/config, or a dead connection may never be noticed.
related: [ssh, mosh, ssh-keygen]
