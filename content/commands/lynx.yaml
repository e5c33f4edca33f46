name: lynx
category: networking
level: Novice
tier: 3
summary: Browse the web as plain text in the terminal
keywords: [text browser, html to text, extract links, read web page, console browser]
syntax: lynx [OPTION]... [URL|FILE]
description: >-
  A keyboard-driven browser without images or JavaScript. It lets you read documentation on a server
  with no desktop, and turns HTML into text for scripts.
package: lynx
flags:
- {flag: -dump, meaning: Print the rendered page and leave}
- {flag: -listonly, meaning: Limit a dump to its list of links}
- {flag: -nolist, meaning: Leave the list of links out of a dump}
- {flag: -source, meaning: Print the raw HTML and leave}
examples:
- code: lynx https://example.com
  explain: Browse https://example.com in the terminal
  also:
  - w3m https://example.com
- code: lynx -dump site/index.html
  explain: Print site/index.html as rendered text
  also:
  - w3m -dump site/index.html
- code: lynx -dump -listonly https://example.com
  explain: Print only the links of https://example.com
tips:
- Up and down move between links, right follows one, left goes back and q quits.
related: [w3m, curl, wget]
twins: [w3m]
