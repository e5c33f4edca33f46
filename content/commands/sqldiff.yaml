name: sqldiff
category: databases
level: Advanced
tier: 3
summary: Show the SQL that would turn one SQLite file into another
keywords: [compare databases, schema difference, changed rows, migration, database diff]
syntax: sqldiff [OPTION]... OLD NEW
description: >-
  Compares two SQLite databases row by row and prints the inserts, updates and deletes between them.
  It shows exactly what a program changed.
package: sqlite3-tools
flags:
- {flag: --schema, meaning: Compare only the definitions}
- {flag: --summary, meaning: Count the changes in each table}
- {flag: --table, value: NAME, meaning: Compare this table only}
examples:
- code: sqldiff old.db new.db
  explain: Print the SQL that turns old.db into new.db
- code: sqldiff --schema old.db new.db
  explain: Compare only the definitions in old.db and new.db
- code: sqldiff --summary old.db new.db
  explain: Count the changed rows in each table between old.db and new.db
tips:
- Rows are paired by rowid unless you add --primarykey, so reloaded data can look wholly different.
related: [sqlite3, diff]
