title: Encrypting and signing
commands:
- name: gpg
  purpose: Encrypts and signs with OpenPGP keys.
  keyFlags: -c, -e, --verify
  pickWhen: Others already use PGP, or you are checking a distribution's signature.
- name: age
  purpose: Encrypts with one-line keys.
  keyFlags: -p, -r, -d
  pickWhen: You just need a file kept secret.
- name: minisign
  purpose: Signs with one small key.
  keyFlags: -G, -S, -V
  pickWhen: You publish downloads and want them easy to verify.
- name: openssl
  purpose: Handles certificates and cryptographic building blocks.
  keyFlags: x509, req, rand
  pickWhen: The job involves TLS.
