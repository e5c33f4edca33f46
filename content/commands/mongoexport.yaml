name: mongoexport
category: databases
level: Intermediate
tier: 3
summary: Write a MongoDB collection as JSON or CSV
keywords: [mongodb to csv, extract documents, spreadsheet, export json, report]
syntax: mongoexport -d DATABASE -c COLLECTION [OPTION]...
description: >-
  Turns one collection into text for other tools to read. For backups use mongodump, which keeps
  types and indexes.
package: none
flags:
- {flag: '-d, --db', value: NAME, meaning: Read from this database}
- {flag: '-c, --collection', value: NAME, meaning: Read this collection}
- {flag: '-o, --out', value: FILE, meaning: Write to this file}
- {flag: --type, value: FORMAT, meaning: Write json or csv}
- {flag: '-f, --fields', value: LIST, meaning: Include these fields}
examples:
- code: mongoexport -d shop -c users
  explain: Print the collection users of the database shop as JSON
- code: mongoexport -d shop -c orders -o orders.json
  explain: Write the collection orders of the database shop to orders.json
- code: mongoexport -d shop -c users --type csv -f name,email
  explain: Print the fields name and email of the collection users in shop as csv
tips:
- The output is one document to a line, not an array, unless you add --jsonArray.
related: [mongoimport, mongodump, jq]
twins: [mongodump]
