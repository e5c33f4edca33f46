name: unix2dos
category: text-processing
level: Novice
tier: 3
summary: Convert Linux line endings to Windows ones
keywords: [lf to crlf, add carriage return, for Windows editors, newlines]
syntax: unix2dos [OPTION]... [FILE]...
description: >-
  Puts a carriage return before each line break, for Windows programs and devices that insist on it.
  The file is rewritten in place.
package: dos2unix
flags:
- {flag: '-n, --newfile', meaning: 'Take an input and an output name, leaving the input alone'}
- {flag: '-k, --keepdate', meaning: Keep the modification time}
- {flag: '-m, --add-bom', meaning: Start the file with a byte order mark}
examples:
- code: unix2dos notes.txt
  explain: Convert notes.txt to Windows line endings in place
  destructive: true
- code: unix2dos -n todo.txt todo-win.txt
  explain: Write a copy of todo.txt with Windows line endings to todo-win.txt
- code: unix2dos -m data.csv
  explain: Convert data.csv to Windows line endings and add a byte order mark
  destructive: true
tips:
- The byte order mark is what makes Excel read a CSV file as UTF-8.
related: [dos2unix, iconv, file]
twins: [sed]
