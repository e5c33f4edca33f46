- id: shares-private-key
  type: mistake
  goal: let your new key open an account on a server
  code: |-
    cat ~/.ssh/id_ed25519 |
    ssh example.com 'cat >> .ssh/authorized_keys'
  answer: It sends the private half of the pair
  wrong:
    - The key belongs in known_hosts
    - '>> removes the keys already there'
    - ssh cannot pass piped text to a remote command
  explanation: Only the .pub file goes to a server, and the private key never leaves your machine.
- type: task
  explain: Create an ed25519 key pair in the file deploy_key
  code: ssh-keygen -t ed25519 -f deploy_key
- type: task
  explain: Print the public key that belongs to the private key file deploy_key
  code: ssh-keygen -y -f deploy_key
- type: task
  explain: Create a key pair of type rsa with 4096 bits in the file old_key
  code: ssh-keygen -t rsa -b 4096 -f old_key
