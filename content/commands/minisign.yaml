name: minisign
category: network-security
level: Advanced
tier: 3
summary: Sign releases and verify them with one small Ed25519 key
keywords: [signature, verify download, authenticity, signify, publish software]
syntax: minisign -G|-S|-V [OPTION]...
description: >-
  Makes and checks detached signatures without a keyring or web of trust. The public key is short
  enough to print in a README, so projects use it for their downloads.
package: minisign
flags:
- {flag: -G, meaning: Generate a key pair}
- {flag: -S, meaning: Sign a file}
- {flag: -V, meaning: Verify a signature}
- {flag: -m, value: FILE, meaning: Name the file to sign or verify}
- {flag: -p, value: FILE, meaning: Use this public key file}
examples:
- code: minisign -G
  explain: Generate a key pair for signing releases
- code: minisign -S -m backups/site.tar.gz
  explain: Sign backups/site.tar.gz
- code: minisign -V -m app.tar.gz -p vendor.pub
  explain: Verify app.tar.gz with the public key file vendor.pub
tips:
- The signature is expected beside the file, under the same name with .minisig added.
related: [gpg, gpgv, age]
twins: [gpg, gpgv]
