name: numfmt
category: text-processing
level: Advanced
tier: 3
summary: Convert numbers to and from forms such as 1.5G
keywords: [human readable size, bytes to megabytes, units, thousands separator, kilo mega giga]
syntax: numfmt [OPTION]... [NUMBER]...
description: >-
  Turns raw counts into short sizes or back again, either as arguments or in one column of piped
  text. That lets you sort and add exact numbers first, and make them readable last.
package: coreutils
flags:
- {flag: --to, value: UNIT, meaning: 'Shorten numbers, by 1024s with iec or 1000s with si'}
- {flag: --from, value: UNIT, meaning: Accept numbers with suffixes of this kind}
- {flag: --field, value: FIELDS, meaning: Convert these columns instead of the first}
- {flag: --header, value: '[NUM]', meaning: Pass the heading lines through untouched}
examples:
- code: numfmt --to=iec 1048576
  explain: Write 1048576 as a short size in powers of 1024
- code: numfmt --from=iec 2G
  explain: Write the size 2G, in powers of 1024, as a plain number
- code: numfmt --to=si < numbers.txt
  explain: Shorten each number in numbers.txt by powers of 1000
tips:
- It rounds away from zero, so 1001 becomes 1.1K. Add --round=nearest if that misleads.
related: [du, printf, sort, awk]
