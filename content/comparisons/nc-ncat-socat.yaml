title: Raw connections
commands:
- name: nc
  purpose: Connects or listens with the least typing.
  keyFlags: -l, -z, -u
  pickWhen: You are checking a port or piping a little data.
- name: ncat
  purpose: Adds TLS and access lists.
  keyFlags: --ssl, -k, --allow
  pickWhen: The service is encrypted.
- name: socat
  purpose: Joins any two kinds of endpoint.
  keyFlags: -u, -v, -T
  pickWhen: You need a relay, a Unix socket or a serial line.
