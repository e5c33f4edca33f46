name: localectl
category: system-administration
level: Intermediate
tier: 3
summary: Set the system language and keyboard layout
keywords: [keymap, keyboard layout, language, region, lang]
syntax: localectl [SUBCOMMAND] [ARG]...
description: >-
  Shows and changes the machine-wide locale and key mapping on systemd machines.
package: systemd
subcommands:
  - name: status
    meaning: Show the current settings
  - name: list-locales
    meaning: Print the installed languages
  - name: set-locale
    meaning: Choose the default language settings
  - name: set-keymap
    meaning: Choose the console keyboard layout
examples:
  - code: localectl
    explain: Show the system locale and keyboard layout together
    also:
      - localectl status
  - code: localectl list-locales
    explain: List the locales that the system can be set to
    also:
      - locale -a
  - code: sudo localectl set-locale LANG=en_GB.UTF-8
    explain: Set the system locale to LANG=en_GB.UTF-8
tips:
  - Debian keeps its keyboard layout in /etc/default/keyboard; change that with dpkg-reconfigure
    keyboard-configuration.
related: [locale-gen, timedatectl, locale]
twins: [locale]
