title: Database prompts
commands:
- name: psql
  purpose: Talks to PostgreSQL.
  keyFlags: -U, -d, -c, -f
  pickWhen: The data is in PostgreSQL; \dt lists its tables.
- name: mysql
  purpose: Talks to MySQL and MariaDB.
  keyFlags: -u, -p, -e
  pickWhen: The data is in either; SHOW TABLES lists its tables.
- name: sqlite3
  purpose: Opens a database file with no server.
  keyFlags: -header, -csv
  pickWhen: You have a .db file, or are learning SQL.
- name: redis-cli
  purpose: Reads and writes keys in Redis.
  keyFlags: -h, -n, --scan
  pickWhen: You are looking into a cache or queue.
