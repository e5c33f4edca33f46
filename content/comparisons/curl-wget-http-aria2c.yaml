title: Fetching from the web
commands:
- name: curl
  purpose: Sends any kind of request and prints the reply.
  keyFlags: -o, -L, -H, -d
  pickWhen: You are calling an API or need control of headers and method.
- name: wget
  purpose: Saves files, retrying and following links.
  keyFlags: -O, -c, -m
  pickWhen: You want a download or a copy of a site with little fuss.
- name: http
  purpose: Builds JSON requests from short items and colours the reply.
  keyFlags: -f, -a, -d
  pickWhen: You are exploring an API by hand.
- name: aria2c
  purpose: Downloads in pieces from several sources.
  keyFlags: -x, -i, -j
  pickWhen: The file is huge, or comes as a torrent.
