name: whatweb
category: web-security
level: Intermediate
tier: 2
summary: Identify the software that a website is built with
keywords: [fingerprint site, detect cms, technology stack, server version, framework,
  scan a site for web technologies]
syntax: whatweb [OPTION]... URL...
description: >-
  Recognises web servers, frameworks and libraries from headers and page contents. It shows what
  your site gives away. Its higher levels probe actively, so get permission first.
package: whatweb
flags:
- {flag: '-a, --aggression', value: LEVEL, meaning: 'Set how hard to probe: 1, 3 or 4'}
- {flag: '-v, --verbose', meaning: Describe each thing found}
- {flag: '-i, --input-file', value: FILE, meaning: Read the targets from this file}
examples:
- code: whatweb lab.example.test
  explain: Identify the software behind lab.example.test
- code: whatweb -v lab.example.test
  explain: Identify the software behind lab.example.test, describing each finding
- code: whatweb -a 3 192.168.56.10
  explain: Identify the software behind 192.168.56.10 at aggression level 3
tips:
- Distributions patch flaws without raising version numbers, so an old-looking banner is not proof of a hole.
related: [wafw00f, nikto, curl]
