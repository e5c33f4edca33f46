title: Backing up PostgreSQL
commands:
- name: pg_dump
  purpose: Exports one database.
  keyFlags: -F, -t, -s
  pickWhen: You want a portable copy, or single tables back later.
- name: pg_dumpall
  purpose: Exports every database and role as SQL.
  keyFlags: -g, -f
  pickWhen: You are moving a small server, or need its roles.
- name: pg_basebackup
  purpose: Copies the server's files.
  keyFlags: -D, -R, -P
  pickWhen: You are building a replica, or dumps take too long.
