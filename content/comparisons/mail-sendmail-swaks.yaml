title: Sending mail from the shell
commands:
- name: mail
  purpose: Wraps text in a message with a subject.
  keyFlags: -s, -c
  pickWhen: A script has a short report to send.
- name: sendmail
  purpose: Queues a message that you wrote in full.
  keyFlags: -t, -f
  pickWhen: You need control of every header.
- name: swaks
  purpose: Speaks SMTP and shows each reply.
  keyFlags: --to, --server, -tls
  pickWhen: Mail is being refused and you want to know why.
