name: vagrant
category: containers-cloud
level: Intermediate
tier: 2
summary: Start a development virtual machine from a project file
keywords: [vagrantfile, virtualbox, reproducible vm, box, lab machine]
syntax: vagrant COMMAND [ARGUMENT]...
description: >-
  Downloads a base image and sets up a virtual machine as the project's Vagrantfile describes. It is
  an easy way to get a practice server that you can break and rebuild.
package: vagrant
subcommands:
- {name: init, meaning: Write a starter Vagrantfile}
- {name: up, meaning: Create or start the machine}
- {name: ssh, meaning: Log in to the machine}
- {name: halt, meaning: Shut the machine down}
- {name: destroy, meaning: Delete the machine}
examples:
- code: vagrant init debian/bookworm64
  explain: Write a starter project file for the box debian/bookworm64
- code: vagrant up
  explain: Create or start this project's virtual machine
- code: vagrant ssh
  explain: Log in to this project's virtual machine
- code: vagrant destroy
  explain: Delete this project's virtual machine
  destructive: true
tips:
- Provisioning runs only the first time; after editing those steps use vagrant provision.
related: [virsh, packer, ansible]
