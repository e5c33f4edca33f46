name: lighttpd
category: servers
level: Intermediate
tier: 3
summary: Run a small-footprint web server
keywords: [lightweight http server, embedded, raspberry pi, static site, cgi]
syntax: lighttpd -f FILE [OPTION]...
description: >-
  Serves files and CGI programs in very little memory, which is why routers and small boards use it.
package: lighttpd
flags:
- {flag: -f, value: FILE, meaning: Read this configuration file}
- {flag: -t, meaning: Check the configuration's syntax and leave}
- {flag: -D, meaning: Stay in the foreground}
- {flag: -p, meaning: Print the configuration as it was parsed}
examples:
- code: lighttpd -t -f web.conf
  explain: Check the syntax of the small web server's file web.conf
- code: lighttpd -D -f web.conf
  explain: Run the small web server in the foreground from web.conf
- code: lighttpd -p -f web.conf
  explain: Print web.conf as the small web server parses it
tips:
- Doubling the flag, -tt, also loads the modules, and catches mistakes that a syntax check passes.
related: [nginx, caddy, apachectl]
twins: [nginx, caddy]
