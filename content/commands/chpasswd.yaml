name: chpasswd
category: system-administration
level: Advanced
tier: 3
summary: Set many passwords at once from standard input
keywords: [bulk passwords, batch, script password, non-interactive, provisioning]
syntax: chpasswd [OPTION]... < FILE
description: >-
  Reads lines of the form user:password and applies them without prompting.
package: passwd
flags:
  - flag: -e, --encrypted
    meaning: Treat the passwords as ready-made hashes
  - flag: -c, --crypt-method
    value: METHOD
    meaning: Choose the hashing scheme
  - flag: -R, --root
    value: DIR
    meaning: Work inside the system mounted at this folder
examples:
  - code: sudo chpasswd < passwords.txt
    explain: Set the passwords listed as user:password in passwords.txt
    destructive: true
  - code: sudo chpasswd -e < hashes.txt
    explain: Set passwords from the ready-made hashes in hashes.txt
    destructive: true
  - code: sudo chpasswd -c SHA512 < passwords.txt
    explain: Set the passwords in passwords.txt, hashing with SHA512
    destructive: true
tips:
  - Piping from echo leaves the password in your shell history; use a protected file and delete it
    afterwards.
related: [useradd, chage, passwd]
twins: [passwd]
