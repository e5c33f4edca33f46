name: pg_ctlcluster
category: databases
level: Intermediate
tier: 3
summary: Start or stop a Debian PostgreSQL instance by version and name
keywords: [restart postgres, reload pg_hba, cluster control, promote, ubuntu postgres]
syntax: pg_ctlcluster VERSION NAME ACTION
description: >-
  Wraps pg_ctl so that you name an instance instead of its directories, and runs it as the right
  user.
package: postgresql-common
flags:
- {flag: '-m, --mode', value: MODE, meaning: 'Shut down in smart, fast or immediate fashion'}
- {flag: --foreground, meaning: Run the server without detaching}
- {flag: '-o, --options', value: OPTION, meaning: Pass this option to the server}
subcommands:
- {name: start, meaning: Start the instance}
- {name: stop, meaning: Shut the instance down}
- {name: reload, meaning: 'Reread the configuration, keeping connections'}
- {name: promote, meaning: Turn a standby into a primary}
examples:
- code: sudo pg_ctlcluster 15 main start
  explain: Start the PostgreSQL 15 instance named main
- code: sudo pg_ctlcluster 15 main reload
  explain: Make the PostgreSQL 15 instance named main reread its configuration
- code: sudo pg_ctlcluster 15 test stop
  explain: Stop the PostgreSQL 15 instance named test
  destructive: true
tips:
- A reload is enough for pg_hba.conf, but listen_addresses and shared_buffers need a restart.
related: [pg_lsclusters, pg_ctl, systemctl]
twins: [pg_ctl]
