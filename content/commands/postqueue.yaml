name: postqueue
category: servers
level: Advanced
tier: 3
summary: List the Postfix queue or retry its deliveries now
keywords: [flush mail queue, resend, deferred mail, stuck email, retry]
syntax: postqueue -p|-j|-f|-i ID
description: >-
  Shows waiting messages and asks for another delivery attempt ahead of schedule. Use it once you
  have mended whatever held the mail up.
package: postfix
flags:
- {flag: -p, meaning: List the queue}
- {flag: -j, meaning: List the queue as JSON}
- {flag: -f, meaning: Retry every queued message}
- {flag: -i, value: ID, meaning: Retry this one message}
examples:
- code: postqueue -p
  explain: List the Postfix queue
  also:
  - mailq
- code: postqueue -f
  explain: Retry delivery of everything in the Postfix queue
  also:
  - sudo postfix flush
  - sendmail -q
- code: postqueue -i 4F2A81C03B
  explain: Retry delivery of the queued message 4F2A81C03B
tips:
- Flushing again and again while the fault remains only slows down the mail that could be delivered.
related: [mailq, postsuper, postcat]
twins: [mailq]
