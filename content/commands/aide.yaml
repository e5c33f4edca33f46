name: aide
category: network-security
level: Advanced
tier: 3
summary: Detect files that changed since a trusted snapshot
keywords: [file integrity, tripwire, intrusion detection, tampering, baseline checksums]
syntax: aide [OPTION]... COMMAND
description: >-
  Records the checksums, owners and permissions of chosen files, and later reports every difference.
  It shows what an intruder, or a careless change, has touched.
package: aide
flags:
- {flag: '-i, --init', meaning: Build the first database}
- {flag: '-C, --check', meaning: Compare the files with the database}
- {flag: '-u, --update', meaning: 'Compare, and write a fresh database too'}
- {flag: '-c, --config', value: FILE, meaning: Read the rules from this file}
examples:
- code: sudo aide -c /etc/aide/aide.conf --init
  explain: Build the first integrity database with the rules in /etc/aide/aide.conf
- code: sudo aide -c /etc/aide/aide.conf --check
  explain: Compare files with the integrity database, using /etc/aide/aide.conf
- code: sudo aide -c /etc/aide/aide.conf --update
  explain: Compare files and write a fresh integrity database, using /etc/aide/aide.conf
tips:
- Keep a copy of the database off the machine; whoever can alter your files can alter it too.
related: [rkhunter, auditctl, sha256sum]
