name: pg_ctl
category: databases
level: Advanced
tier: 3
summary: Start or stop the PostgreSQL server of a data directory
keywords: [run postgres manually, reload config, promote standby, shutdown, server status]
syntax: pg_ctl ACTION [-D DIR] [OPTION]...
description: >-
  PostgreSQL's own way to control a server, given its data directory. It suits a private test
  instance; Debian's packaged servers are run with pg_ctlcluster.
package: postgresql-15
flags:
- {flag: '-D, --pgdata', value: DIR, meaning: Use this data directory}
- {flag: '-l, --log', value: FILE, meaning: Append the server's output to this file}
- {flag: '-m, --mode', value: MODE, meaning: 'Shut down in smart, fast or immediate fashion'}
examples:
- code: pg_ctl start -D pgdata -l pg.log
  explain: Start the server whose data is in pgdata, logging to pg.log
- code: pg_ctl status -D pgdata
  explain: Ask whether the server whose data is in pgdata is running
- code: pg_ctl stop -D pgdata
  explain: Stop the server whose data is in pgdata
  destructive: true
tips:
- Debian keeps it off the PATH, in /usr/lib/postgresql/15/bin, and it refuses to run as root.
related: [initdb, pg_ctlcluster, pg_isready]
twins: [pg_ctlcluster]
