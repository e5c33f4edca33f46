title: Is the host reachable, and by which path?
commands:
- name: ping
  purpose: Times replies from one host.
  keyFlags: -c, -i, -W
  pickWhen: You want a quick yes or no.
- name: traceroute
  purpose: Lists the routers on the way, once.
  keyFlags: -n, -T, -m
  pickWhen: Traffic stops somewhere and you want to know where.
- name: mtr
  purpose: Keeps measuring every hop.
  keyFlags: -r, -c, -n
  pickWhen: The fault comes and goes.
- name: tracepath
  purpose: Lists hops and finds the path's MTU.
  keyFlags: -n, -b
  pickWhen: Small packets get through but large ones hang.
