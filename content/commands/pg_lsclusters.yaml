name: pg_lsclusters
category: databases
level: Intermediate
tier: 3
summary: List the PostgreSQL instances on a Debian system
keywords: [which postgres version, port, data directory, is postgres running, log location]
syntax: pg_lsclusters [OPTION]... [VERSION [NAME]]
description: >-
  Prints each instance's version, port, state, data directory and log file. Debian can run several
  side by side, and this shows which is which.
package: postgresql-common
flags:
- {flag: '-h, --no-header', meaning: Leave out the header row}
- {flag: '-j, --json', meaning: Print the list as JSON}
- {flag: '-s, --start-conf', meaning: Add whether each starts at boot}
examples:
- code: pg_lsclusters
  explain: List the PostgreSQL instances with their ports and states
- code: pg_lsclusters -h
  explain: List the PostgreSQL instances without the header row
- code: pg_lsclusters -j
  explain: List the PostgreSQL instances as JSON
tips:
- After an upgrade the new version often sits empty on port 5433, while your data is still served on 5432.
related: [pg_ctlcluster, pg_createcluster, pg_upgradecluster]
