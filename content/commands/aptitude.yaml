name: aptitude
category: package-management
level: Intermediate
tier: 3
summary: Browse Debian packages full-screen and ask why one is there
keywords: [dependency conflict, why installed, text interface, resolver, package browser]
syntax: aptitude [OPTION]... [SUBCOMMAND] [PACKAGE]...
description: >-
  An alternative front end with a menu interface, rich search patterns and a resolver that offers
  several ways out of a conflict.
package: aptitude
flags:
  - flag: -s, --simulate
    meaning: Show what would happen and change nothing
  - flag: -y, --assume-yes
    meaning: Agree without being asked
  - flag: -R, --without-recommends
    meaning: Skip optional extras
subcommands:
  - name: why
    meaning: Show the chain of packages that needs this one
  - name: search
    meaning: Find packages by pattern
  - name: install
    meaning: Add packages
  - name: safe-upgrade
    meaning: Upgrade without removing anything in use
examples:
  - code: aptitude
    explain: Open the full-screen Debian package browser
  - code: aptitude why libssl3
    explain: Explain why libssl3 is installed
  - code: aptitude search '~o'
    explain: Search for obsolete packages with the pattern ~o
tips:
  - Its first answer to a conflict may remove half the system. Say n and it proposes another.
related: [apt-cache, apt, apt-get]
twins: [apt, apt-get]
