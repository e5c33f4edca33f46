name: mitmdump
category: web-security
level: Advanced
tier: 3
summary: Record or script proxied HTTP traffic with no interface
keywords: [log requests, headless proxy, replay traffic, rewrite responses, capture https]
syntax: mitmdump [OPTION]... [FILTER]
description: >-
  The unattended form of mitmproxy: it prints or saves each request and can run a Python add-on over
  them. Intercept only traffic that is yours or that you have permission to see.
package: none
flags:
- {flag: '-w, --save-stream-file', value: FILE, meaning: Save the traffic in this file}
- {flag: '-r, --rfile', value: FILE, meaning: Load saved traffic from this file}
- {flag: '-s, --scripts', value: FILE, meaning: Run this Python add-on}
- {flag: '-n, --no-server', meaning: Do not start the proxy}
examples:
- code: mitmdump -w session.flows
  explain: Run an unattended proxy that saves traffic in session.flows
- code: mitmdump -n -r session.flows
  explain: Print the traffic saved in session.flows without starting a proxy
- code: mitmdump -s rewrite.py
  explain: Run an unattended proxy with the add-on rewrite.py
tips:
- Saved traffic holds cookies and passwords in the clear, so treat the file as a secret.
related: [mitmproxy, tcpdump, tshark]
twins: [mitmproxy]
