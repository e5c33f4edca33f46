name: ncat
category: network-security
level: Intermediate
tier: 3
summary: Connect or listen on a socket, with TLS and proxy support
keywords: [netcat with ssl, test port, raw connection, listener, socks proxy]
syntax: ncat [OPTION]... [HOST] [PORT]
description: >-
  The Nmap project's take on netcat, which adds encryption, proxies and access lists. It lets you
  type at a TLS service as if it were plain text. Probe only hosts that you have permission to test.
package: ncat
flags:
- {flag: '-l, --listen', meaning: Wait for an incoming connection}
- {flag: '-k, --keep-open', meaning: Accept many connections instead of one}
- {flag: --ssl, meaning: Wrap the connection in TLS}
- {flag: --allow, value: HOSTS, meaning: Accept only these clients}
examples:
- code: ncat --ssl lab.example.test 443
  explain: Open a TLS connection to port 443 of lab.example.test
- code: ncat -l -k 9000
  explain: Listen on port 9000 and keep accepting connections
  also:
  - nc -lk 9000
- code: ncat -l --allow 192.168.56.20 9000
  explain: Listen on port 9000, accepting only 192.168.56.20
tips:
- With --ssl alone the server's certificate is not checked; add --ssl-verify for that.
related: [nc, socat, openssl]
twins: [nc, socat]
