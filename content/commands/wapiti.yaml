name: wapiti
category: web-security
level: Advanced
tier: 3
summary: Crawl a web application and test its forms for flaws
keywords: [xss scanner, vulnerability scan, black box, injection, dast]
syntax: wapiti -u URL [OPTION]...
description: >-
  Follows a site's links to collect its forms and parameters, then tries each for faults such as
  cross-site scripting, and writes a report. You need the owner's permission.
package: wapiti
flags:
- {flag: '-u, --url', value: URL, meaning: Start from this address}
- {flag: '-m, --module', value: LIST, meaning: Run only these kinds of test}
- {flag: '-d, --depth', value: NUM, meaning: Follow links this many levels deep}
- {flag: '-f, --format', value: FORMAT, meaning: Write the report in this format}
examples:
- code: wapiti -u http://lab.example.test/
  explain: Crawl and test the application at http://lab.example.test/
  destructive: true
- code: wapiti -u http://lab.example.test/ -m xss
  explain: Crawl http://lab.example.test/ and run only the xss tests
  destructive: true
- code: wapiti -u http://lab.example.test/ -d 2
  explain: Crawl and test http://lab.example.test/ to a depth of 2
  destructive: true
tips:
- It really submits every form, so aim it at a disposable copy unless you want junk orders and emails.
related: [nikto, sqlmap, ffuf]
twins: [nikto]
