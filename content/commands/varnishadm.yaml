name: varnishadm
category: servers
level: Advanced
tier: 3
summary: Control a running Varnish HTTP cache
keywords: [purge cache, ban, backend health, vcl, invalidate page]
syntax: varnishadm [OPTION]... [COMMAND]
description: >-
  Sends management commands to Varnish, to check its back ends, load new rules or invalidate pages
  without losing the rest of the cache.
package: varnish
flags:
- {flag: -n, value: NAME, meaning: Talk to this instance}
- {flag: -T, value: 'ADDRESS:PORT', meaning: Connect to this management address}
- {flag: -S, value: FILE, meaning: Authenticate with this secret file}
examples:
- code: sudo varnishadm backend.list
  explain: List the HTTP cache's back ends and their health
- code: sudo varnishadm vcl.list
  explain: List the VCL configurations that the HTTP cache has loaded
- code: sudo varnishadm ban req.url == /index.html
  explain: Ban cached objects whose req.url equals /index.html
  destructive: true
tips:
- Settings changed here last only until a restart; put them in the service's files too.
related: [varnishlog, haproxy, nginx]
