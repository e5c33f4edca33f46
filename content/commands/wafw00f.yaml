name: wafw00f
category: web-security
level: Intermediate
tier: 3
summary: Detect which web application firewall guards a site
keywords: [waf, fingerprint firewall, cloudflare, modsecurity, reconnaissance]
syntax: wafw00f [OPTION]... URL...
description: >-
  Sends ordinary and suspicious-looking requests and recognises the filter from how they are
  refused. It confirms that yours is really in the path. Use it only with the site owner's
  permission.
package: wafw00f
flags:
- {flag: '-a, --findall', meaning: Keep testing after the first match}
- {flag: '-l, --list', meaning: List the products that it can recognise}
- {flag: '-o, --output', value: FILE, meaning: Save the result in this file}
examples:
- code: wafw00f https://lab.example.test
  explain: Detect the web application firewall of https://lab.example.test
- code: wafw00f -a https://lab.example.test
  explain: Detect every matching web application firewall of https://lab.example.test
- code: wafw00f -l
  explain: List the web application firewalls that can be recognised
tips:
- 'Test your origin server''s own address too: if it answers unguarded, the filter can simply be walked around.'
related: [whatweb, nikto, curl]
