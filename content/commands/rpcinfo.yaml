name: rpcinfo
category: servers
level: Advanced
tier: 3
summary: List the RPC services, such as NFS, registered on a host
keywords: [portmapper, nfs ports, rpcbind, mountd, troubleshoot nfs]
syntax: rpcinfo [OPTION]... [HOST] [PROGRAM]
description: >-
  Asks a host's port mapper which services it knows and on which ports. It helps when an NFS version
  3 mount hangs behind a firewall.
package: rpcbind
flags:
- {flag: -p, meaning: List each program with its port}
- {flag: -s, meaning: Give a concise list}
- {flag: -t, meaning: Call a program over TCP to see whether it answers}
examples:
- code: rpcinfo -p server.example.com
  explain: List the RPC programs of server.example.com with their ports
- code: rpcinfo -s
  explain: List this machine's RPC programs concisely
- code: rpcinfo -t server.example.com nfs
  explain: Check over TCP that the nfs program on server.example.com answers
tips:
- mountd takes a new port at each start unless you pin it, which is why a firewall rule may work only until a reboot.
related: [showmount, exportfs, ss]
