title: Automating servers
commands:
- name: terraform
  purpose: Creates and tracks cloud resources.
  keyFlags: plan, apply, destroy
  pickWhen: The machines and networks do not exist yet.
- name: ansible-playbook
  purpose: Brings existing machines to a described state.
  keyFlags: -i, --check, -l
  pickWhen: You are installing and configuring software on them.
- name: packer
  purpose: Bakes set-up into an image.
  keyFlags: build, validate
  pickWhen: New machines must start ready and identical.
- name: cloud-init
  purpose: Applies settings at first boot.
  keyFlags: status, schema
  pickWhen: A stock image needs only users, keys and a few packages.
