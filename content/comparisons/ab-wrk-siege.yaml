title: Load-testing your own site
commands:
- name: ab
  purpose: Repeats one request a set number of times.
  keyFlags: -n, -c, -k
  pickWhen: You want a rough figure quickly.
- name: wrk
  purpose: Generates very heavy load.
  keyFlags: -t, -c, -d
  pickWhen: The server is faster than simpler tools can push.
- name: siege
  purpose: Plays users visiting many pages.
  keyFlags: -c, -t, -f
  pickWhen: The mix of pages matters.
