title: Testing a TLS server
commands:
- name: openssl
  purpose: Shows one handshake and its certificates.
  keyFlags: s_client, x509
  pickWhen: You are checking a chain or an expiry date.
- name: sslscan
  purpose: Lists accepted versions and ciphers.
  keyFlags: --show-certificate, --tls12
  pickWhen: You have just changed the cipher settings.
- name: testssl
  purpose: Audits configuration and known flaws.
  keyFlags: -p, -U, -S
  pickWhen: You need a thorough report and can wait for it.
