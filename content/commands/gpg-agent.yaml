name: gpg-agent
category: network-security
level: Advanced
tier: 3
summary: Hold OpenPGP private keys and cache their passphrases
keywords: [pinentry, remember passphrase, gnupg daemon, smartcard, cache timeout]
syntax: gpg-agent [OPTION]...
description: >-
  Does all the private-key work for GnuPG and remembers passphrases for a while. It starts by itself
  when needed, so its options usually go in ~/.gnupg/gpg-agent.conf, without the leading dashes.
package: gpg-agent
flags:
- {flag: --daemon, meaning: Start in the background}
- {flag: --default-cache-ttl, value: SECONDS, meaning: Forget a passphrase after this long unused}
- {flag: --max-cache-ttl, value: SECONDS, meaning: 'Forget a passphrase after this long, however often used'}
- {flag: --enable-ssh-support, meaning: Serve SSH clients too}
examples:
- code: gpg-agent --daemon
  explain: Start the OpenPGP key helper in the background
- code: gpg-agent --daemon --default-cache-ttl 3600
  explain: Start the OpenPGP key helper in the background, keeping unused passphrases for 3600 seconds
- code: gpg-agent --daemon --enable-ssh-support
  explain: Start the OpenPGP key helper in the background, serving SSH clients too
tips:
- If the passphrase prompt never appears in a terminal, add export GPG_TTY=$(tty) to your .bashrc.
related: [gpg, gpgconf, ssh-agent]
twins: [ssh-agent]
