name: mlr
category: text-processing
level: Advanced
tier: 3
summary: Filter, sort and summarise CSV by column name
aliases: [miller]
keywords: [csv to json, spreadsheet, group by, tsv, quoted fields, statistics]
syntax: mlr [OPTION]... VERB [ARGUMENT]... [FILE]...
description: >-
  Does for tables with headings what cut, sort and awk do for plain lines. It understands quoted
  fields, keeps the heading on top, and converts between CSV, TSV and JSON.
package: miller
flags:
- {flag: --csv, meaning: Read and write CSV}
- {flag: --icsv, meaning: Read CSV}
- {flag: --ojson, meaning: Write JSON}
- {flag: --opprint, meaning: Write an aligned table}
subcommands:
- name: cat
  meaning: Pass the records through unchanged
- name: cut
  meaning: Keep or drop columns
  flags:
  - {flag: -f, value: NAMES, meaning: Use these columns}
- name: sort
  meaning: Order the records
  flags:
  - {flag: -f, value: NAMES, meaning: Order by these columns as text}
  - {flag: -nr, value: NAMES, meaning: 'Order by these columns as numbers, highest first'}
- name: filter
  meaning: Keep the records that fit an expression
- name: stats1
  meaning: Work out sums, means and other figures for columns
examples:
- code: mlr --icsv --ojson cat data.csv
  explain: Convert data.csv from CSV to JSON
- code: mlr --csv cut -f name,city data.csv
  explain: Keep the columns called name and city of data.csv, as CSV
- code: mlr --csv sort -nr salary data.csv
  explain: Order data.csv by its salary column, highest first, as CSV
tips:
- Chain verbs with the word then, rather than piping into a second copy.
related: [awk, jq, cut, column]
twins: [awk, cut]
