name: postcat
category: servers
level: Advanced
tier: 3
summary: Read a message that is sitting in the Postfix queue
keywords: [view queued email, headers, queue file, trace spam, message body]
syntax: postcat [OPTION]... FILE|ID...
description: >-
  Decodes a queue file into readable envelope, headers and body. The headers often reveal which
  account or script sent unwanted mail.
package: postfix
flags:
- {flag: -q, meaning: Find the message by queue ID instead of file name}
- {flag: -h, meaning: Show the headers}
- {flag: -b, meaning: Show the body}
- {flag: -e, meaning: Show the envelope}
examples:
- code: sudo postcat -q 4F2A81C03B
  explain: Read the whole message with the queue ID 4F2A81C03B
- code: sudo postcat -h -q 4F2A81C03B
  explain: Read only the headers of the message with the queue ID 4F2A81C03B
- code: sudo postcat -e -q 4F2A81C03B
  explain: Read only the envelope of the message with the queue ID 4F2A81C03B
tips:
- Copy the ID from mailq without any asterisk or exclamation mark after it.
related: [mailq, postsuper, postqueue]
