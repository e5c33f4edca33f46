title: Setting an address
commands:
- name: ip
  purpose: Changes the kernel's live settings.
  keyFlags: -br, -4, -s
  pickWhen: You are inspecting, or trying something until the next boot.
- name: ifconfig
  purpose: Does the basics in the older style.
  keyFlags: -a, -s
  pickWhen: You are following an old guide or also use BSD.
- name: nmcli
  purpose: Edits saved NetworkManager profiles.
  keyFlags: -a, -t, -f
  pickWhen: The change should last, on a desktop or Red Hat server.
- name: ifup
  purpose: Applies /etc/network/interfaces.
  keyFlags: -a, -v, -n
  pickWhen: The change should last, on a classic Debian server.
