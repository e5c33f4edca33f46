name: wpscan
category: web-security
level: Intermediate
tier: 2
summary: Check a WordPress site for vulnerable plugins and themes
keywords: [wordpress security, cms scanner, outdated plugin, blog audit, penetration test,
  enumerate WordPress users]
syntax: wpscan --url URL [OPTION]...
description: >-
  Works out which WordPress version, plugins and themes a site runs, and matches them with known
  flaws. Scan only sites that you own or have permission to test.
package: none
flags:
- {flag: --url, value: URL, meaning: Scan the site at this address}
- {flag: '-e, --enumerate', value: WHAT, meaning: 'Choose what to list, such as p for plugins or t for themes'}
- {flag: --api-token, value: TOKEN, meaning: Use this key for the vulnerability database}
- {flag: '-o, --output', value: FILE, meaning: Save the report in this file}
examples:
- code: wpscan --url http://lab.example.test
  explain: Scan the WordPress site at http://lab.example.test
- code: wpscan --url http://lab.example.test -e p
  explain: Scan the WordPress site at http://lab.example.test for popular plugins (p)
- code: wpscan --url http://lab.example.test -o report.txt
  explain: Scan the WordPress site at http://lab.example.test and save the findings in report.txt
tips:
- Without an API token it lists versions but no vulnerabilities, which is easy to mistake for a clean result.
related: [whatweb, nikto, wapiti]
