name: chfn
category: system-administration
level: Intermediate
tier: 3
summary: Change the full name and contact details of an account
keywords: [gecos, real name, display name, phone number, office]
syntax: chfn [OPTION]... [LOGIN]
description: >-
  Edits the comment field of /etc/passwd, from which login screens and mail programs take a person's
  name.
package: passwd
flags:
  - flag: -f, --full-name
    value: NAME
    meaning: Set what the person is called
  - flag: -r, --room
    value: ROOM
    meaning: Set the office number
  - flag: -w, --work-phone
    value: NUMBER
    meaning: Set the office telephone
examples:
  - code: sudo chfn -f 'Alice Moore' alice
    explain: Set the full name of alice to Alice Moore
  - code: chfn -r 12
    explain: Set your own room number to 12
  - code: chfn
    explain: Be prompted for your own contact details
tips:
  - Debian lets users change their room and telephone numbers, but only root can change a full name.
related: [finger, getent, usermod]
twins: [usermod]
