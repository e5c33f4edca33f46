name: doveadm
category: servers
level: Advanced
tier: 3
summary: Administer the Dovecot IMAP server and its mailboxes
keywords: [dovecot, imap, pop3, mailbox, test mail login, email accounts]
syntax: doveadm [OPTION]... COMMAND [ARGUMENT]...
description: >-
  Looks after the server from which mail programs fetch messages: it tests logins, lists sessions,
  hashes passwords and searches or repairs mailboxes.
package: dovecot-core
flags:
- {flag: -f, value: FORMAT, meaning: 'Lay the output out as table, tab, flow or pager'}
- {flag: -v, meaning: Show progress}
- {flag: -D, meaning: Print debugging messages}
subcommands:
- {name: who, meaning: List the users who are connected}
- {name: auth, meaning: Test a user's login}
- {name: pw, meaning: Hash a password for a user database}
- {name: mailbox, meaning: 'List, create or rename a user''s folders'}
- {name: reload, meaning: Reread the configuration}
examples:
- code: sudo doveadm who
  explain: List the users connected to the IMAP server
- code: sudo doveadm auth test alice
  explain: Test whether alice can authenticate to the IMAP server
- code: sudo doveadm reload
  explain: Make the IMAP server reread its configuration
tips:
- Before an expunge, run search with the same query to see which messages would go.
related: [postfix, swaks, openssl]
