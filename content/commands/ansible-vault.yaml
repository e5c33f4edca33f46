name: ansible-vault
category: containers-cloud
level: Advanced
tier: 3
summary: Encrypt the secrets that playbooks use
keywords: [passwords in git, encrypted variables, secret file, decrypt, rekey]
syntax: ansible-vault ACTION [OPTION]... FILE...
description: >-
  Locks variable files with a password so that they can live in version control. Playbooks decrypt
  them in memory when given the same password.
package: ansible-core
flags:
- {flag: --vault-password-file, value: FILE, meaning: Read the password from this file}
- {flag: --vault-id, value: ID, meaning: Choose among several labelled passwords}
- {flag: --output, value: FILE, meaning: Write the result here instead of in place}
subcommands:
- {name: encrypt, meaning: Lock an existing file}
- {name: edit, meaning: Change a locked file in your editor}
- {name: view, meaning: Read a locked file}
- {name: rekey, meaning: Change a file's password}
- {name: decrypt, meaning: Turn a file back into plain text}
examples:
- code: ansible-vault encrypt secrets.yml
  explain: Encrypt the playbook variables in secrets.yml
- code: ansible-vault edit secrets.yml
  explain: Edit the encrypted variables in secrets.yml
- code: ansible-vault view secrets.yml
  explain: Read the encrypted variables in secrets.yml without changing them
tips:
- Use edit instead of decrypt, so that a readable copy is never lying there to be committed.
related: [ansible-playbook, age, gpg]
