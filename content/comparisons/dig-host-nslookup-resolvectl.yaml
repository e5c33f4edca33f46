title: Looking up DNS
commands:
- name: dig
  purpose: Prints the server's whole reply.
  keyFlags: +short, +trace, -x
  pickWhen: You are debugging records, lifetimes or delegation.
- name: host
  purpose: Answers in one sentence for each record.
  keyFlags: -t, -a
  pickWhen: You only want the address.
- name: nslookup
  purpose: Looks names up, with an optional prompt.
  keyFlags: -type, -debug
  pickWhen: The same steps must work on Windows too.
- name: resolvectl
  purpose: Asks the system's own resolver service.
  keyFlags: -t, -i
  pickWhen: You need to know what this machine sees, cache included.
