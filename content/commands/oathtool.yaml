name: oathtool
category: web-security
level: Intermediate
tier: 3
summary: Generate one-time codes for two-factor logins
keywords: [totp, 2fa, authenticator, otp, mfa code]
syntax: oathtool [OPTION]... KEY [CODE]
description: >-
  Computes the same six-digit codes as an authenticator app from a shared secret. It is useful for
  testing a site's two-factor login.
package: oathtool
flags:
- {flag: --totp, meaning: Base the code on the time instead of a counter}
- {flag: '-b, --base32', meaning: Read the secret as Base32 instead of hexadecimal}
- {flag: '-d, --digits', value: NUM, meaning: Make the code this long}
examples:
- code: oathtool --totp -b JBSWY3DPEHPK3PXP
  explain: Print the current time-based code for the Base32 secret JBSWY3DPEHPK3PXP
- code: oathtool --totp -b - < secret.txt
  explain: Print the current time-based code for the Base32 secret in secret.txt, read from standard input
- code: oathtool --totp -d 8 3132333435
  explain: Print a time-based code of 8 digits for the hexadecimal secret 3132333435
tips:
- Codes change every 30 seconds, so when they are all refused, check the clock before the secret.
related: [gpg, base32, openssl]
