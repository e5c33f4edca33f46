name: exportfs
category: servers
level: Advanced
tier: 2
summary: Publish directories over NFS from /etc/exports
keywords: [nfs share, nfs server, reload exports, share folder, unexport]
syntax: exportfs [OPTION]... [CLIENT:PATH]
description: >-
  Maintains the list of directories that the NFS server offers. Run it after editing /etc/exports,
  to apply the change without disturbing clients.
package: nfs-kernel-server
flags:
- {flag: -a, meaning: Act on every listed directory}
- {flag: -r, meaning: Bring the live list into line with the file}
- {flag: -u, meaning: Withdraw a directory}
- {flag: -v, meaning: Show each share with its options}
examples:
- code: sudo exportfs -v
  explain: List the current NFS shares with their options
  also:
    - sudo exportfs -s
- code: sudo exportfs -r
  explain: Bring the NFS shares into line with the exports file
  also:
  - sudo exportfs -ra
- code: sudo exportfs -u 192.0.2.10:/srv/data
  explain: Withdraw the NFS share /srv/data from the client 192.0.2.10
  destructive: true
tips:
- In /etc/exports, a space between a client and its bracketed options gives those options to the whole world.
related: [showmount, rpcinfo, mount]
