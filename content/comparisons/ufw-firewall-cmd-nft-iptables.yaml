title: Firewall tools
commands:
- name: ufw
  purpose: Turns short phrases into lasting rules.
  keyFlags: allow, deny, status
  pickWhen: One Debian or Ubuntu machine needs a few ports open.
- name: firewall-cmd
  purpose: Opens services for each zone.
  keyFlags: --add-service, --permanent, --reload
  pickWhen: You are on Fedora or Red Hat.
- name: nft
  purpose: Writes the kernel's rules directly.
  keyFlags: -f, -c, -a
  pickWhen: You are building a router or need full control.
- name: iptables
  purpose: Writes rules in the older syntax.
  keyFlags: -A, -L, -j
  pickWhen: Existing scripts or tools depend on it.
