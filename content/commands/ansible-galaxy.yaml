name: ansible-galaxy
category: containers-cloud
level: Intermediate
tier: 3
summary: Install or scaffold Ansible roles and collections
keywords: [download role, requirements.yml, new role, community modules, dependencies]
syntax: ansible-galaxy role|collection ACTION [OPTION]... [NAME]
description: >-
  Fetches shared automation content, and creates the standard directory layout for your own.
package: ansible-core
flags:
- {flag: '-f, --force', meaning: Overwrite what is already installed}
- {flag: '-s, --server', value: URL, meaning: Fetch from this server}
subcommands:
- {name: collection, meaning: 'Install, list or build bundles of modules'}
- {name: role, meaning: 'Install, list or start reusable sets of tasks'}
- name: install
  meaning: Install roles, or everything in a requirements file
  flags:
  - {flag: '-r, --role-file', value: FILE, meaning: Read what to install from this file}
examples:
- code: ansible-galaxy collection install community.general
  explain: Install the collection community.general
- code: ansible-galaxy install -r requirements.yml
  explain: Install the roles and collections listed in requirements.yml
- code: ansible-galaxy role init webserver
  explain: Create the skeleton of a role named webserver
  also:
  - ansible-galaxy init webserver
tips:
- Downloaded roles often run as root on your servers, so read them and pin their versions.
related: [ansible-playbook, ansible-doc]
