name: redis-server
category: databases
level: Intermediate
tier: 3
summary: Start a Redis in-memory data store
keywords: [run redis, cache server, key value, local redis, redis.conf]
syntax: redis-server [CONFIG_FILE] [--SETTING VALUE]...
description: >-
  Runs Redis in the foreground, which is handy for development. Any setting from redis.conf can be
  given as an option with two dashes.
package: redis-server
flags:
- {flag: --port, value: PORT, meaning: Listen on this port instead of 6379}
- {flag: --loglevel, value: LEVEL, meaning: Set how much is logged}
- {flag: --replicaof, value: HOST PORT, meaning: Run as a copy of another server}
examples:
- code: redis-server
  explain: Start Redis with its default settings
- code: redis-server --port 6380
  explain: Start Redis on port 6380
- code: redis-server cache.conf
  explain: Start Redis with the configuration file cache.conf
tips:
- With no configuration it saves dump.rdb in the current directory and loads it next time, so old keys can reappear.
related: [redis-cli, redis-check-aof]
unlisted:
  --port: Listed by --help; the manual page leaves it out
  --loglevel: Listed by --help; the manual page leaves it out
  --replicaof: Listed by --help; the manual page leaves it out
