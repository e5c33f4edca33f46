name: squid
category: servers
level: Advanced
tier: 3
summary: Run a caching forward proxy for a network's web traffic
keywords: [web proxy, cache, access control, outbound filter, http proxy server]
syntax: squid [OPTION]...
description: >-
  Fetches web content on behalf of clients, keeps copies and applies rules about who may reach what.
  Organisations use it as their one controlled way out to the internet.
package: squid
flags:
- {flag: -k, value: ACTION, meaning: 'Send a control action, such as parse, reconfigure or rotate'}
- {flag: -z, meaning: Create the cache directories}
- {flag: -N, meaning: Run as one foreground process}
- {flag: -f, value: FILE, meaning: Read this configuration file}
examples:
- code: sudo squid -k parse
  explain: Have the caching proxy parse its configuration for errors
- code: sudo squid -k reconfigure
  explain: Make the running caching proxy reread its configuration
- code: sudo squid -z
  explain: Create the caching proxy's directories on disk
tips:
- The first http_access line that matches decides, so an allow placed after "deny all" never applies.
related: [nginx, varnishadm, curl]
