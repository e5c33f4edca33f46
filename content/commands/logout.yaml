name: logout
category: bash-shell
level: Beginner
tier: 2
summary: End a login shell
keywords: [sign out, log off, close ssh session, leave console, disconnect]
syntax: logout [STATUS]
description: >-
  Closes the shell that you were given on signing in at a console or over SSH. In any other shell it
  refuses, so it also tells you whether you are at the outermost one.
package: bash
examples:
- code: logout
  explain: Sign out of the login shell
  also:
  - exit
tips:
- ~/.bash_logout runs on the way out, and is the place for any tidying up.
related: [exit, su, ssh]
twins: [exit]
