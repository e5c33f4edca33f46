name: lego
category: web-security
level: Advanced
tier: 3
summary: Obtain ACME certificates through a DNS provider's API
keywords: [letsencrypt, wildcard certificate, dns challenge, https, renew]
syntax: lego [OPTION]... run|renew|list
description: >-
  A single program that gets certificates from Let's Encrypt and similar authorities, with many DNS
  providers built in. DNS proof allows wildcards and servers that the internet cannot reach.
package: none
flags:
- {flag: '-d, --domains', value: DOMAIN, meaning: Include this name in the certificate}
- {flag: '-m, --email', value: ADDRESS, meaning: Register with this contact address}
- {flag: --http, meaning: Prove control by answering on port 80}
- {flag: --dns, value: PROVIDER, meaning: Prove control through this DNS provider}
examples:
- code: lego -m alice@example.com -d example.com --http run
  explain: Obtain a certificate for example.com by HTTP proof, as alice@example.com
- code: lego -m alice@example.com -d example.com --dns rfc2136 renew
  explain: Renew the certificate for example.com through the DNS provider rfc2136, as alice@example.com
- code: lego list
  explain: List the ACME certificates stored under the current directory
tips:
- Keys and certificates go in .lego under the current directory, so renew from the same place or set --path.
related: [certbot, openssl, nsupdate]
twins: [certbot]
