name: varnishlog
category: servers
level: Advanced
tier: 3
summary: Watch requests pass through a Varnish cache in detail
keywords: [cache miss, debug caching, hit or miss, backend fetch, '503']
syntax: varnishlog [OPTION]...
description: >-
  Streams every header and decision for each request from Varnish's shared memory. It is the way to
  learn why a page is not being cached.
package: varnish
flags:
- {flag: -g, value: GROUPING, meaning: 'Group the records, for instance by request'}
- {flag: -q, value: QUERY, meaning: Show only transactions that match}
- {flag: -i, value: TAGS, meaning: Show only records with these tags}
- {flag: -b, meaning: Show only traffic to the back ends}
examples:
- code: sudo varnishlog -g request
  explain: Stream the HTTP cache's log grouped by request
- code: sudo varnishlog -i ReqURL
  explain: Stream only the ReqURL records of the HTTP cache's log
- code: sudo varnishlog -q 'RespStatus == 503'
  explain: Stream the HTTP cache's transactions that match RespStatus == 503
tips:
- 'Look for Cookie and Set-Cookie headers first: by default either one keeps a page out of the cache.'
related: [varnishadm, curl, goaccess]
