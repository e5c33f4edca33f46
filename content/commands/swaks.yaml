name: swaks
category: servers
level: Intermediate
tier: 3
summary: Send a test email and show the whole SMTP conversation
keywords: [smtp test, debug mail server, relay check, starttls, email delivery]
syntax: swaks [OPTION]...
description: >-
  Speaks SMTP to a server and prints each line sent and received, so you see at which step a message
  is refused. It handles TLS and logins, which are awkward by hand.
package: swaks
flags:
- {flag: '-t, --to', value: ADDRESS, meaning: Send to this recipient}
- {flag: '-f, --from', value: ADDRESS, meaning: Use this envelope sender}
- {flag: '-s, --server', value: HOST, meaning: Connect to this server}
- {flag: -tls, meaning: Require STARTTLS}
- {flag: '-q, --quit-after', value: STAGE, meaning: Hang up after this step}
examples:
- code: swaks --to alice@example.com
  explain: Send a test message to alice@example.com, showing the conversation
- code: swaks --to alice@example.com --server server.example.com -tls
  explain: Send a test message to alice@example.com through server.example.com, requiring STARTTLS
- code: swaks --to alice@example.com --quit-after RCPT
  explain: Begin a test message to alice@example.com but hang up after RCPT
tips:
- Login lines in the transcript are only Base64, so remove them before you paste it anywhere.
related: [sendmail, mail, openssl, postfix]
