name: mkcert
category: web-security
level: Novice
tier: 3
summary: Make locally trusted HTTPS certificates for development
keywords: [localhost https, dev certificate, browser warning, local ca, self-signed]
syntax: mkcert [OPTION]... NAME...
description: >-
  Creates a private certificate authority, adds it to your system and browsers, and issues
  certificates from it. Your development site then loads over HTTPS with no warning.
package: mkcert
flags:
- {flag: -install, meaning: Add the local authority to the trust stores}
- {flag: -uninstall, meaning: Take the local authority out of the trust stores}
- {flag: -CAROOT, meaning: Print where the authority's files are kept}
examples:
- code: mkcert -install
  explain: Make this machine trust the local development authority
- code: mkcert localhost 127.0.0.1
  explain: Issue a development certificate for localhost and 127.0.0.1
- code: mkcert -CAROOT
  explain: Print the directory that holds the local development authority
tips:
- 'Never share rootCA-key.pem: whoever has it can pose as any site to your machine.'
related: [openssl, certbot, update-ca-certificates]
