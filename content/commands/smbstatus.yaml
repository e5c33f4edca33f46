name: smbstatus
category: servers
level: Intermediate
tier: 3
summary: See who is connected to Samba and which files are open
keywords: [locked file, share sessions, file in use, smb connections, samba users]
syntax: smbstatus [OPTION]...
description: >-
  Lists a Samba server's sessions, the shares in use and the locked files. It tells you who has that
  spreadsheet open, and whether a restart would disturb anyone.
package: samba
flags:
- {flag: '-b, --brief', meaning: List only the sessions}
- {flag: '-S, --shares', meaning: List only the share connections}
- {flag: '-L, --locks', meaning: List only the locked files}
- {flag: '-u, --user', value: USER, meaning: Report on this user only}
examples:
- code: sudo smbstatus
  explain: Show Samba's sessions, shares and locks
- code: sudo smbstatus -L
  explain: Show only the files locked through Samba
- code: sudo smbstatus -u alice
  explain: Show the Samba activity of alice
tips:
- Each session has its own process, so ending the PID shown frees one client's locks and leaves the others alone.
related: [smbclient, testparm, lsof]
