theme: More than one line
blurb: Not every record fits on a line. Read the lines around a match, whole paragraphs and stack traces.
scenarios:
  - title: The error and what follows
    task: |
      The kiln's controller stopped in the night. In `kiln.log` exactly one line contains `ALARM`, and the two lines after it say why.

      Print that line and the two lines after it.
    setup: |
      {
        for ((i = 1; i <= $(by 7 4 9); i++)); do echo "0$i:00 temperature $((i * 110))"; done
        printf '%s\n' '09:12 ALARM firing stopped' "  cause: $(by 'door open' 'sensor lost' 'power dip')" "  action: $(by 'check the latch' 'replace the probe' 'restart the programme')" '10:00 cooling' '11:00 cooling' "12:00 $(by 'safe to open' $'cooling\n13:00 safe to open' 'safe to open')"
      } > kiln.log
    check: {output: ordered}
    hints:
      - '`grep` can print the lines around a match as well as the match.'
      - '`-B` is for lines before, `-A` for lines after and `-C` for both. Each takes a number.'
      - You want `-A 2`, then the word and the file.
    solution: grep -A 2 ALARM kiln.log
    steps:
      - code: -A 2
        says: Adds the two lines after each match.
      - code: ALARM kiln.log
        says: The word to find, and the file.
    alternative: sed -n '/ALARM/,+2p' kiln.log
    wrong:
      - answer: grep ALARM kiln.log
        why: You get the alarm but not the reason.
      - answer: grep -C 2 ALARM kiln.log
        why: That adds the two lines before it too.
    commands: [grep]

  - title: Overdue at the tool library
    task: |
      `loans.txt` has one record for each tool, with an empty line between records. A record has a `Tool: ` line, always first, and a `Status: ` line. It may have other lines too, in any order.

      Print the name of each tool whose status is `overdue`, without the label, one a line, in the order of the file.
    setup: |
      put loans.txt "Tool: $(by 'Hedge trimmer' 'Pipe bender' 'Axe')" "Status: $(by overdue overdue returned)" 'Card: 114' '' 'Tool: Ladder' 'Note: was overdue last month' 'Status: returned' '' "Tool: $(by 'Tile cutter' Jigsaw 'Lawn roller')" 'Card: 207' 'Note: blade is worn' 'Status: overdue' '' 'Tool: Drill' 'Card: 114' "Status: $(by out overdue out)" '' 'Tool: Wallpaper steamer' 'Card: 093' 'Status: overdue'
    check: {output: ordered}
    hints:
      - The status is not always the same distance from the name, so `grep -B` will not do.
      - In awk, you can save the name when you pass a `Tool:` line, and print it when you reach the right status.
      - '`substr($0, 7)` is the line without its first six characters. Print the saved name on `/^Status: overdue/`.'
    solution: |
      awk '/^Tool: / {tool = substr($0, 7)} /^Status: overdue/ {print tool}' loans.txt
    steps:
      - code: '/^Tool: / {tool = substr($0, 7)}'
        says: Remembers the name from the start of each record.
      - code: '/^Status: overdue/ {print tool}'
        says: Prints it when the record turns out to be overdue.
    alternative: |
      awk -v RS= -F'\n' '/Status: overdue/ {print $1}' loans.txt | cut -d' ' -f2-
    wrong:
      - answer: |
          grep -B1 'Status: overdue' loans.txt | sed -n 's/^Tool: //p'
        why: It only finds tools whose status is on the very next line.
      - answer: |
          awk '/^Tool: / {tool = substr($0, 7)} /overdue/ {print tool}' loans.txt
        why: A note can mention the word too.
    commands: [awk, grep]

  - title: The root of each failure
    task: |
      In `service.log`, each entry starts with a line that begins with a time. An `ERROR` entry goes on for more lines, and has one or more that start `Caused by: `. The last of those is the real cause. Other entries may have causes too, but do not matter.

      For each `ERROR` entry, in order, print its time, a space and the text after its last `Caused by: `.
    setup: |
      roll m 10 50
      put service.log "08:$m:01 INFO started" "09:$m:14 ERROR checkout failed" '    at Cart.pay(Cart.java:88)' 'Caused by: QueryFailed' '    at Db.run(Db.java:31)' "Caused by: $(by 'connection refused' 'too many clients' 'deadlock found')" '    at Pool.open(Pool.java:12)' "10:$m:40 WARN retrying upload" 'Caused by: slow network' "11:$m:02 ERROR report failed" "Caused by: $(by 'disk full: /var/tmp' 'no such font: Serif' 'out of memory')" "11:$m:09 ERROR mail failed" 'Caused by: SendFailed' '    at Mail.send(Mail.java:54)' 'Caused by: TlsError' "Caused by: $(by 'certificate expired' 'unknown issuer' 'wrong host name')" '    at Tls.check(Tls.java:7)'
    check: {output: ordered}
    hints:
      - You only know that a cause was the last one when the next entry starts, or the file ends.
      - In awk, keep the current entry's time and its latest cause. A line that starts with a digit begins a new entry.
      - Print what you have kept at each new entry, and once more in `END`. Keep the time only if `$2 == "ERROR"`, and print nothing without one.
    solution: |
      awk 'function report() {if (time) print time, cause}
        /^[0-9]/ {report(); time = ($2 == "ERROR" ? $1 : "")}
        /^Caused by: / {cause = substr($0, 12)}
        END {report()}' service.log
    steps:
      - code: '/^[0-9]/ {report(); time = ($2 == "ERROR" ? $1 : "")}'
        says: A new entry reports the one before it, and keeps its own time if it is an error.
      - code: cause = substr($0, 12)
        says: Each cause replaces the one before, so the last is left.
      - code: END {report()}
        says: Reports the final entry, which no other follows.
    alternative: |
      tac service.log | awk '/^Caused by: / && !cause {cause = substr($0, 12)} /^[0-9]/ {if ($2 == "ERROR") print $1, cause; cause = ""}' | tac
    wrong:
      - answer: |
          awk '/ERROR/ {time = $1} /^Caused by: / {print time, substr($0, 12)}' service.log
        why: That prints every cause, not only the last of each error.
      - answer: |
          awk '/^[0-9]/ {if (time) print time, cause; time = ($2 == "ERROR" ? $1 : "")} /^Caused by: / {cause = substr($0, 12)}' service.log
        why: The final entry is never printed.
    commands: [awk, tac]
