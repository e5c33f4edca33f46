theme: The year in review
blurb: 'Look back over twelve months of plain text: the latest entries, a chart and your best run.'
scenarios:
  - title: The last five books
    task: |
      You added a line to the end of `books.txt` for each book that you finished this year. A friend asks what you have been reading lately.

      Print the last five lines of the file in reverse, so that the most recent book comes first.
    setup: |
      put books.txt "$(by 'The Salt Road' $'The Salt Road\nHigh Pasture' 'The Salt Road')" 'A Year of Bees' 'Night Ferry' 'Small Engines' "$(by 'Maps of Nowhere' 'The Glass Orchard' 'Low Tide')" 'Winter Bread' 'The Quiet Server' "$(by 'Ten Bridges' 'An Empty Inbox' 'Field Notes')" 'Letters from the Lighthouse'
    check: {output: ordered}
    hints:
      - 'There are two steps: take the end of the file, then turn it upside down.'
      - '`tail -n 5` prints the last five lines.'
      - '`tac` is `cat` backwards, and prints lines from last to first. Join the two with a pipe, `|`.'
    solution: tail -n 5 books.txt | tac
    steps:
      - code: tail -n 5 books.txt
        says: Takes the last five lines.
      - code: tac
        says: Reverses their order.
    alternative: awk '{line[NR] = $0} END {for (i = NR; i > NR - 5; i--) print line[i]}' books.txt
    wrong:
      - answer: tail -n 5 books.txt | rev
        why: rev reverses the letters of each line, not the order of the lines.
      - answer: tail -n 5 books.txt | sort -r
        why: That is reverse alphabetical order, not the order of reading.
    commands: [tail, tac]

  - title: A chart made of hashes
    task: |
      Each line of `swims.txt` is one swim: a date like `2027-03-14`, a space and the place. The lines are in date order, and all in one year.

      For each month that has a swim, print its two-digit number, a space and one `#` for each swim, like `03 ####`. Put the earliest month first.
    setup: |
      for month in 01 03 $(by 04 05 02) 06 07 08 $(by 11 10 12); do
        roll n 1 6
        for ((i = 1; i <= n; i++)); do pick place lido river sea baths; printf '2027-%s-%02d %s\n' $month $((i * 4)) $place; done
      done | sort > swims.txt
    check: {output: ordered}
    hints:
      - You do not need to count. Add one hash to the month's bar for each line.
      - 'With `awk -F-`, the month is `$2`. Writing two strings side by side joins them: `bar[$2] = bar[$2] "#"`.'
      - Print each month and its bar in `END`. The order of `for (m in bar)` is not fixed, so pipe into `sort`.
    solution: awk -F- '{bar[$2] = bar[$2] "#"} END {for (m in bar) print m, bar[m]}' swims.txt | sort
    steps:
      - code: bar[$2] = bar[$2] "#"
        says: Lengthens the month's bar by one.
      - code: for (m in bar) print m, bar[m]
        says: Prints every month with its bar.
      - code: '| sort'
        says: Puts the months in order.
    alternative: cut -c6-7 swims.txt | uniq -c | while read -r n month; do echo "$month $(printf "%${n}s" '' | tr ' ' '#')"; done
    wrong:
      - answer: cut -d- -f2 swims.txt | uniq -c
        why: The counts are right, but there are no bars.
      - answer: awk -F- '{bar[$2] = bar[$2] "#"; print $2, bar[$2]}' swims.txt
        why: That prints a growing bar for every swim, not one for each month.
    commands: [awk, sort]

  - title: Your longest streak
    task: |
      `practice.txt` has a date, like `2027-02-27`, for each time that you practised. The lines are in no order, and a day may appear more than once.

      Print the length in days of your longest run of consecutive days. A run carries on from one month into the next. Print only the number.
    setup: |
      for run in 2027-01-11:4 2027-02-26:$(by 7 5 6) 2027-05-19:1 2027-08-29:$(by 5 9 4) 2027-11-03:3; do
        for ((i = 0; i < ${run#*:}; i++)); do
          day=$(date -u -d "${run%:*} + $i days" +%F); roll at 100 999; echo "$at $day"
          if ((i == 1)); then echo "$((1099 - at)) $day"; fi
        done
      done | sort | cut -d' ' -f2 > practice.txt
    check: {output: ordered}
    hints:
      - Sort the dates and drop the repeats. Then turn each into a number, so that "the next day" is simple arithmetic.
      - '`date -u -f - +%s` turns each piped line into seconds. In UTC, consecutive days are exactly 86400 apart.'
      - In awk, add one to `run` if `$1 - last == 86400`, and otherwise set it to 1. Keep the largest `run` that you see.
    solution: |
      sort -u practice.txt | date -u -f - +%s |
        awk '{run = ($1 - last == 86400 ? run + 1 : 1); last = $1; if (run > best) best = run} END {print best}'
    steps:
      - code: sort -u practice.txt
        says: Puts the days in order, once each.
      - code: date -u -f - +%s
        says: Turns them into seconds. UTC has no clock changes.
      - code: 'run = ($1 - last == 86400 ? run + 1 : 1)'
        says: Extends the run on the next day, or starts a new one.
    alternative: |
      n=0
      for day in $(sort -u practice.txt); do
        n=$((n + 1)); echo $(($(date -u -d "$day" +%s) / 86400 - n))
      done | uniq -c | sort -rn | awk 'NR == 1 {print $1}'
    wrong:
      - answer: |
          sort -u practice.txt | tr -d - | awk '{run = ($1 - last == 1 ? run + 1 : 1); last = $1; if (run > best) best = run} END {print best}'
        why: As plain numbers, 20270228 and 20270301 are not neighbours, so a run breaks at the end of a month.
      - answer: |
          sort practice.txt | date -u -f - +%s | awk '{run = ($1 - last == 86400 ? run + 1 : 1); last = $1; if (run > best) best = run} END {print best}'
        why: A day that appears twice starts the run again.
    commands: [sort, date, awk]
