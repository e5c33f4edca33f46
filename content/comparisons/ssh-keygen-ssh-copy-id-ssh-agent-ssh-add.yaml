title: Setting up SSH keys
commands:
- name: ssh-keygen
  purpose: Creates the key pair.
  keyFlags: -t, -f, -C
  pickWhen: First, once on each device.
- name: ssh-copy-id
  purpose: Puts the public key on a server.
  keyFlags: -i, -p
  pickWhen: Next, once for each account that you log in to.
- name: ssh-agent
  purpose: Holds unlocked keys in memory.
  keyFlags: -s, -k
  pickWhen: Your session has no agent yet.
- name: ssh-add
  purpose: Unlocks a key into the agent.
  keyFlags: -l, -t, -D
  pickWhen: You are tired of typing the passphrase.
