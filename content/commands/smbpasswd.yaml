name: smbpasswd
category: servers
level: Intermediate
tier: 3
summary: Add Samba users and set their share passwords
keywords: [samba account, windows share login, smb user, file sharing password, disable user]
syntax: smbpasswd [OPTION]... [USER]
description: >-
  Samba keeps passwords apart from the system's, so a user cannot open a share until added here.
package: samba-common-bin
flags:
- {flag: -a, meaning: Add the user}
- {flag: -d, meaning: Disable the user}
- {flag: -e, meaning: Enable a disabled user}
- {flag: -x, meaning: Delete the user}
examples:
- code: sudo smbpasswd -a alice
  explain: Add alice as a Samba user and set her password
- code: sudo smbpasswd -d bob
  explain: Disable the Samba account of bob
  destructive: true
- code: sudo smbpasswd -x bob
  explain: Delete the Samba account of bob
  destructive: true
tips:
- The Linux account has to exist first, though it needs no shell or password of its own.
related: [smbclient, testparm, passwd]
