title: Finding unlisted pages, with permission
commands:
- name: gobuster
  purpose: Guesses paths, subdomains or virtual hosts.
  keyFlags: -w, -u, -x
  pickWhen: You want a fast, simple sweep.
- name: ffuf
  purpose: Substitutes words anywhere in a request.
  keyFlags: -w, -mc, -fs
  pickWhen: You need to vary a header or body, or filter replies finely.
- name: dirb
  purpose: Guesses paths recursively from its own list.
  keyFlags: -X, -r, -z
  pickWhen: You have no word list to hand.
