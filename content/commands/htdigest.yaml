name: htdigest
category: web-security
level: Advanced
tier: 3
summary: Keep the password file for HTTP digest authentication
keywords: [digest auth, realm, apache login, webdav password, protect folder]
syntax: htdigest [-c] FILE REALM USER
description: >-
  Stores a hash of user, realm and password for Apache's digest scheme. The scheme rests on MD5, so
  new sites use basic authentication over HTTPS instead.
successor: htpasswd
package: apache2-utils
flags:
- {flag: -c, meaning: 'Create the file, replacing any that exists'}
examples:
- code: htdigest -c users.digest private alice
  explain: Create users.digest with the user alice in the realm private
  destructive: true
- code: htdigest users.digest private bob
  explain: Add bob to users.digest in the realm private
- code: htdigest users.digest 'Staff area' alice
  explain: Set alice's password in users.digest for the realm Staff area
tips:
- The realm must match AuthName exactly; rename it and every password has to be set again.
related: [htpasswd, apachectl]
twins: [htpasswd]
