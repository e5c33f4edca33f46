title: Getting a certificate
commands:
- name: certbot
  purpose: Obtains and renews publicly trusted certificates.
  keyFlags: --nginx, -d, --dry-run
  pickWhen: The site is on the internet.
- name: mkcert
  purpose: Issues certificates that only your machine trusts.
  keyFlags: -install, -CAROOT
  pickWhen: You are developing on localhost.
- name: openssl
  purpose: Makes keys, requests and self-signed certificates by hand.
  keyFlags: genpkey, req, x509
  pickWhen: An authority wants a signing request, or you run your own.
