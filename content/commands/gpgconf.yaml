name: gpgconf
category: network-security
level: Advanced
tier: 3
summary: Reload, stop or locate the background parts of GnuPG
keywords: [restart gpg agent, clear cached passphrase, socket path, gnupg settings, kill agent]
syntax: gpgconf [OPTION]... [COMPONENT]
description: >-
  Manages the helpers that gpg starts behind the scenes. Use it after editing their configuration,
  or when a smartcard or passphrase prompt has got stuck.
package: gpgconf
flags:
- {flag: '-R, --reload', meaning: Make a component reread its settings}
- {flag: '-K, --kill', meaning: Stop a component}
- {flag: '-L, --list-dirs', meaning: Print the directories and sockets in use}
examples:
- code: gpgconf --reload gpg-agent
  explain: Make gpg-agent reread its settings
- code: gpgconf --kill all
  explain: Stop all of GnuPG's background helpers
  destructive: true
- code: gpgconf --list-dirs
  explain: Print the directories and sockets that GnuPG uses
tips:
- Reloading the agent also drops every cached passphrase, which is a quick way to lock your keys again.
related: [gpg, gpg-agent]
