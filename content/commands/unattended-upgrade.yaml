name: unattended-upgrade
category: package-management
level: Intermediate
tier: 3
summary: Apply Debian security updates automatically
aliases: [unattended-upgrades]
keywords: [automatic updates, security patches, nightly upgrade, auto update, keep patched]
syntax: unattended-upgrade [OPTION]...
description: >-
  Installs upgrades from the sources that its configuration allows. A timer normally runs it; by
  hand you mostly test the set-up.
package: unattended-upgrades
flags:
  - flag: --dry-run
    meaning: Rehearse without installing
  - flag: -d, --debug
    meaning: Explain every decision
  - flag: -v, --verbose
    meaning: Print progress messages
examples:
  - code: sudo unattended-upgrade --dry-run -d
    explain: Rehearse the automatic updates with debug output
  - code: sudo unattended-upgrade
    explain: Run the automatic updates now
  - code: sudo unattended-upgrade -v
    explain: Run the automatic updates with progress messages
tips:
  - It does not restart the machine by default, so a patched kernel waits unused until you reboot.
related: [apt-mark, dpkg-reconfigure, apt, apt-get]
twins: [apt, apt-get]
