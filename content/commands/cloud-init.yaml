name: cloud-init
category: containers-cloud
level: Advanced
tier: 3
summary: Check and rerun the first-boot set-up of a cloud machine
keywords: [user data, cloud-config, instance boot, provisioning, vm template]
syntax: cloud-init COMMAND [OPTION]...
description: >-
  On first boot, cloud images read their user data to create accounts, add keys and install
  packages. This command reports how that went and validates the file.
package: cloud-init
subcommands:
- name: status
  meaning: Say whether set-up has finished
  flags:
  - {flag: '-w, --wait', meaning: Block until it has}
- name: schema
  meaning: Validate a cloud-config file
  flags:
  - {flag: '-c, --config-file', value: FILE, meaning: Check this file}
- {name: clean, meaning: 'Forget the earlier run, so that the next boot repeats it'}
examples:
- code: cloud-init status --wait
  explain: Wait until first-boot set-up has finished
- code: cloud-init schema --config-file user-data.yaml
  explain: Validate the first-boot file user-data.yaml
- code: sudo cloud-init clean
  explain: Make the next boot repeat the first-boot set-up
  destructive: true
tips:
- 'The file''s very first line must be #cloud-config. What your commands printed is in /var/log/cloud-init-output.log.'
related: [terraform, packer, virt-install]
unlisted:
  -w: Listed by --help; the manual page leaves it out
  --wait: Listed by --help; the manual page leaves it out
  -c: Listed by --help; the manual page leaves it out
  --config-file: Listed by --help; the manual page leaves it out
