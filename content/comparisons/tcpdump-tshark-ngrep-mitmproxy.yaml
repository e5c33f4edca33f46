title: Looking at packets
commands:
- name: tcpdump
  purpose: Captures and prints packet headers.
  keyFlags: -i, -n, -w
  pickWhen: You are on a server and need to see or save traffic.
- name: tshark
  purpose: Decodes protocols field by field.
  keyFlags: -r, -Y, -e
  pickWhen: You have a capture and a precise question.
- name: ngrep
  purpose: Matches text inside packets.
  keyFlags: -d, -i, -q
  pickWhen: The protocol is plain text and you know a word to look for.
- name: mitmproxy
  purpose: Decrypts web traffic as a proxy.
  keyFlags: -p, -m
  pickWhen: You need to read your own app's HTTPS requests.
