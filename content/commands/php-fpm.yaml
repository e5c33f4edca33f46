name: php-fpm
category: servers
level: Advanced
tier: 3
summary: Run the pool of PHP workers behind a web server
aliases: [php-fpm8.2]
keywords: [fastcgi, 502 bad gateway, php pool, wordpress hosting, process manager]
syntax: php-fpm [OPTION]...
description: >-
  Keeps PHP processes ready for nginx or Apache to hand scripts to. On Debian the program's name
  carries its version, as in php-fpm8.2.
package: php8.2-fpm
flags:
- {flag: '-t, --test', meaning: Check the configuration and leave}
- {flag: '-F, --nodaemonize', meaning: Stay in the foreground}
- {flag: '-y, --fpm-config', value: FILE, meaning: Read this pool manager configuration}
- {flag: -m, meaning: List the loaded extensions}
examples:
- code: sudo php-fpm -t
  explain: Check the configuration of the PHP worker pools
- code: php-fpm -F -y pools.conf
  explain: Run the PHP worker pools in the foreground from pools.conf
- code: php-fpm -m
  explain: List the extensions available to the PHP workers
tips:
- It has a php.ini of its own, so what php -i says on the command line may not hold for your site.
related: [php, nginx, a2enconf]
