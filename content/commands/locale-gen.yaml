name: locale-gen
category: system-administration
level: Intermediate
tier: 3
summary: Compile the languages listed in /etc/locale.gen
keywords: [cannot set locale, add language, utf-8, perl warning, generate locales, cannot change locale]
syntax: locale-gen [--keep-existing]
description: >-
  Builds the language and region definitions that are uncommented in /etc/locale.gen. It cures
  warnings that a locale cannot be set.
package: locales
flags:
  - flag: --keep-existing
    meaning: Leave already built ones in place
examples:
  - code: sudo locale-gen
    explain: Compile all the languages enabled in /etc/locale.gen
  - code: sudo locale-gen --keep-existing
    explain: Compile only the enabled languages that are not built yet
  - code: sudo locale-gen && locale -a
    explain: Compile the enabled languages and, if that works, list them with locale -a
tips:
  - Ubuntu's version accepts a name as an argument. Debian's ignores it, so edit the file first.
related: [locale, localectl, dpkg-reconfigure]
