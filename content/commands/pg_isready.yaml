name: pg_isready
category: databases
level: Novice
tier: 3
summary: Check whether PostgreSQL is accepting connections
keywords: [postgres health check, wait for database, is database up, readiness, container startup]
syntax: pg_isready [OPTION]...
description: >-
  Asks a server whether it is ready and answers through its exit status. Scripts and container
  health checks use it to wait for the database.
package: postgresql-client-15
flags:
- {flag: '-h, --host', value: HOST, meaning: Check this server}
- {flag: '-p, --port', value: PORT, meaning: Check this port instead of 5432}
- {flag: '-t, --timeout', value: SECONDS, meaning: Wait this long for an answer}
- {flag: '-q, --quiet', meaning: Print nothing}
examples:
- code: pg_isready
  explain: Check whether the local PostgreSQL server is ready
- code: pg_isready -h 192.0.2.10 -p 5433
  explain: Check whether PostgreSQL is ready on port 5433 of 192.0.2.10
- code: pg_isready -q -t 10
  explain: Silently check the local PostgreSQL server, waiting up to 10 seconds
tips:
- It does not log in, so it reports success even when your user, password or database name is wrong.
related: [psql, pg_lsclusters, mysqladmin]
