name: update-ca-certificates
category: web-security
level: Intermediate
tier: 2
summary: Rebuild the system's list of trusted certificate authorities
keywords: [trust certificate, add root ca, corporate proxy, unknown issuer, trust store,
  certificate verify failed, unable to get local issuer certificate]
syntax: update-ca-certificates [OPTION]...
description: >-
  Gathers the distribution's authorities and those that you put in /usr/local/share/ca-certificates
  into the bundle that curl, git and most other programs trust.
package: ca-certificates
flags:
- {flag: '-f, --fresh', meaning: Remove the old links and start again}
- {flag: '-v, --verbose', meaning: Report each step}
- {flag: '-h, --help', meaning: List the options}
examples:
- code: sudo update-ca-certificates
  explain: Add newly placed authorities to the system trust store
- code: sudo update-ca-certificates --fresh
  explain: Rebuild the system trust store from scratch
- code: sudo update-ca-certificates -v
  explain: Refresh the system trust store, reporting each step
tips:
- Your file must be in PEM format and end in .crt; any other ending is skipped without a word.
related: [openssl, mkcert, keytool, certutil]
