name: showmount
category: servers
level: Intermediate
tier: 3
summary: Ask an NFS server which directories it offers
keywords: [list nfs exports, nfs shares, who mounted, network storage, nas]
syntax: showmount [OPTION]... [HOST]
description: >-
  Queries a server's mount service for its exports and their permitted clients, so that you know the
  exact path to mount.
package: nfs-common
flags:
- {flag: '-e, --exports', meaning: List the offered directories}
- {flag: '-a, --all', meaning: List clients with the directories that they mounted}
- {flag: '-d, --directories', meaning: List only the directories that are mounted}
examples:
- code: showmount -e server.example.com
  explain: List the NFS exports of server.example.com
- code: showmount -a server.example.com
  explain: List the NFS clients of server.example.com with what they mounted
- code: showmount -d server.example.com
  explain: List only the directories mounted from server.example.com
tips:
- A server that speaks only NFS version 4 does not answer this, although mounting works.
related: [exportfs, rpcinfo, mount]
