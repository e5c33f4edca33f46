name: mysqldumpslow
category: databases
level: Advanced
tier: 3
summary: Summarise the MySQL slow query log
aliases: [mariadb-dumpslow]
keywords: [slow queries, database performance, worst queries, tuning, log analysis]
syntax: mysqldumpslow [OPTION]... [LOG]...
description: >-
  Groups logged queries that differ only in their values and ranks the groups, so that you can see
  which deserve an index.
package: mariadb-client
flags:
- {flag: -s, value: ORDER, meaning: 'Sort by this measure, such as t for time or c for count'}
- {flag: -t, value: NUM, meaning: Show only this many queries}
- {flag: -g, value: PATTERN, meaning: Consider only queries that match}
examples:
- code: mysqldumpslow slow.log
  explain: Summarise the slow query log slow.log
- code: mysqldumpslow -s c -t 10 slow.log
  explain: Show the top 10 queries in slow.log, sorted by count
- code: mysqldumpslow -g orders slow.log
  explain: Summarise the queries in slow.log that match orders
tips:
- Only queries over long_query_time are logged, and its default of ten seconds misses most trouble.
related: [mysql, mysqladmin, mysqlslap]
