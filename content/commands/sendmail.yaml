name: sendmail
category: servers
level: Intermediate
tier: 2
summary: Hand a complete message to the local mail system
keywords: [send email from script, mta, smtp, cron mail, envelope sender, send an email,
  send a message from a file]
syntax: sendmail [OPTION]... [RECIPIENT]...
description: >-
  Reads a message, headers and all, from standard input and queues it for delivery. Postfix, Exim
  and others each provide this command, so programs can send mail without knowing which is
  installed.
package: postfix
flags:
- {flag: -t, meaning: Take the recipients from the message's headers}
- {flag: -f, value: ADDRESS, meaning: 'Set the envelope sender, where bounces go'}
- {flag: -i, meaning: Do not treat a line with a lone full stop as the end}
- {flag: -q, meaning: Try to deliver everything in the queue}
examples:
- code: sendmail alice@example.com < message.txt
  explain: Hand message.txt to the mail system for alice@example.com
- code: sendmail -t < message.txt
  explain: Hand message.txt to the mail system, taking recipients from its headers
- code: sendmail -f bob@example.com alice@example.com < message.txt
  explain: Hand message.txt to the mail system for alice@example.com, with the envelope sender bob@example.com
tips:
- Success means only that the message was queued; the mail log tells you whether it was delivered.
related: [mail, mailq, swaks, postfix]
twins: [mail, swaks]
