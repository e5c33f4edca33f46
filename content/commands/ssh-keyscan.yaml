name: ssh-keyscan
category: network-security
level: Intermediate
tier: 3
summary: Fetch the public host keys of SSH servers
keywords: [known hosts, host key, fingerprint, ci deploy, avoid prompt]
syntax: ssh-keyscan [OPTION]... HOST...
description: >-
  Collects servers' host keys without logging in and prints them in known_hosts format. Automated
  jobs use it to avoid the first-connection question.
package: openssh-client
flags:
- {flag: -t, value: TYPE, meaning: Fetch only keys of this algorithm}
- {flag: -p, value: PORT, meaning: Connect to this port instead of 22}
- {flag: -H, meaning: Hash the host names in the output}
- {flag: -f, value: FILE, meaning: Read the hosts from this file}
examples:
- code: ssh-keyscan server.example.com
  explain: Print the host keys of server.example.com
- code: ssh-keyscan -t ed25519 -p 2222 server.example.com
  explain: Print the ed25519 host key of server.example.com on port 2222
- code: ssh-keyscan -H server.example.com >> ~/.ssh/known_hosts
  explain: Append the host keys of server.example.com, with hashed names, to ~/.ssh/known_hosts
tips:
- It believes whoever answers. Compare the fingerprint with one obtained another way before you trust the result.
related: [ssh-keygen, ssh, ssh-audit]
