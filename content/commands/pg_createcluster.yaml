name: pg_createcluster
category: databases
level: Advanced
tier: 3
summary: Set up an additional PostgreSQL instance the Debian way
keywords: [second postgres, new cluster, another port, test instance, data directory]
syntax: pg_createcluster [OPTION]... VERSION NAME
description: >-
  Creates a data directory, puts its configuration under /etc/postgresql and picks the next free
  port.
package: postgresql-common
flags:
- {flag: '-p, --port', value: PORT, meaning: Listen on this port}
- {flag: '-d, --datadir', value: DIR, meaning: Keep the data in this directory}
- {flag: --start, meaning: Start the instance straight away}
examples:
- code: sudo pg_createcluster 15 test
  explain: Create a PostgreSQL 15 instance named test
- code: sudo pg_createcluster --start -p 5440 15 test
  explain: Create and start a PostgreSQL 15 instance named test on port 5440
- code: sudo pg_createcluster -d /srv/pg 15 archive
  explain: Create a PostgreSQL 15 instance named archive with its data in /srv/pg
tips:
- Avoid dashes in the name, as they confuse the systemd unit that is named after it.
related: [pg_lsclusters, initdb, pg_ctlcluster]
twins: [initdb]
