name: postsuper
category: servers
level: Advanced
tier: 3
summary: Delete, hold or release messages in the Postfix queue
keywords: [clear mail queue, remove spam, purge deferred, requeue, stop email]
syntax: postsuper OPTION ID|ALL [QUEUE]
description: >-
  Does the queue maintenance that only root may do. It is what you reach for when a faulty script
  has queued thousands of messages.
package: postfix
flags:
- {flag: -d, value: ID, meaning: Delete this message}
- {flag: -h, value: ID, meaning: Put this message on hold}
- {flag: -H, value: ID, meaning: Release this message from hold}
- {flag: -r, value: ID, meaning: Queue this message afresh}
examples:
- code: sudo postsuper -d 4F2A81C03B
  explain: Delete the queued message 4F2A81C03B
  destructive: true
- code: sudo postsuper -d ALL deferred
  explain: Delete all messages in the deferred queue
  destructive: true
- code: sudo postsuper -h ALL
  explain: Put all queued messages on hold
  destructive: true
tips:
- Senders are not told of a deletion. When unsure, hold everything first and sort it out at leisure.
related: [postqueue, postcat, mailq]
