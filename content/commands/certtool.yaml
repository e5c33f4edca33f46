name: certtool
category: web-security
level: Advanced
tier: 3
summary: Generate and examine certificates with GnuTLS
keywords: [x509, private key, self-signed, certificate template, openssl alternative]
syntax: certtool [OPTION]...
description: >-
  Creates keys, requests and certificates by asking plain questions or reading a short template.
  Guides for libvirt and rsyslog use it to set up a private authority.
package: gnutls-bin
flags:
- {flag: '-p, --generate-privkey', meaning: Create a private key}
- {flag: '-s, --generate-self-signed', meaning: Create a certificate signed by its own key}
- {flag: '-i, --certificate-info', meaning: Describe a certificate}
- {flag: --load-privkey, value: FILE, meaning: Use this private key}
- {flag: --infile, value: FILE, meaning: Read from this file}
- {flag: --outfile, value: FILE, meaning: Write to this file}
examples:
- code: certtool -p --outfile key.pem
  explain: Create a private key in key.pem
- code: certtool -s --load-privkey key.pem --outfile cert.pem
  explain: Create the self-signed certificate cert.pem from key.pem
- code: certtool -i --infile cert.pem
  explain: Describe the certificate in cert.pem
tips:
- 'Do answer the dnsName question: clients match that field, and browsers ignore the common name.'
related: [openssl, gnutls-cli, mkcert]
twins: [openssl]
