name: newaliases
category: servers
level: Intermediate
tier: 3
summary: Rebuild the mail alias database after editing /etc/aliases
keywords: [forward root mail, email alias, redirect mail, aliases.db, mailing list, update mail aliases]
syntax: newaliases
description: >-
  The mail server reads an indexed copy of /etc/aliases, not the text itself. This command refreshes
  that copy, so that a new forwarding rule takes effect.
package: none
examples:
- code: sudo newaliases
  explain: Rebuild the mail alias database
tips:
- 'Add a line such as "root: alice@example.com", so that warnings from cron and failing disks reach a person.'
related: [sendmail, postmap, mail]
