theme: Dates and durations
blurb: Name the day, add up minutes and seconds, and find the silence in a log.
scenarios:
  - title: What day is the fête?
    task: |
      The village fête's date is in `date.txt`, written like `2027-07-17`. The poster needs the day of the week.

      Print the full English name of that date's weekday, such as `Monday`, and nothing else. Read the date from the file, as it may yet change.
    setup: |
      put date.txt $(by 2027-08-21 2027-09-05 2027-08-27)
    check: {output: ordered}
    hints:
      - '`date -d 2027-07-17` describes that date instead of today.'
      - '`$(cat date.txt)` puts the file''s contents into a command.'
      - A last argument that starts with `+` sets the format, and `%A` is the weekday's full name.
    solution: date -d "$(cat date.txt)" +%A
    steps:
      - code: -d "$(cat date.txt)"
        says: Uses the date in the file instead of now.
      - code: +%A
        says: Prints only the full name of the weekday.
    alternative: date -f date.txt +%A
    wrong:
      - answer: date +%A
        why: That is today's weekday.
      - answer: date -d "$(cat date.txt)" +%a
        why: A small a gives the short name, such as Sat.
    commands: [date]

  - title: How long is the playlist?
    task: |
      The radio slot is fixed, so you need to know how long the music runs. Each line of `playlist.txt` starts with a track's length as minutes and seconds, like `3:08`, followed by its title.

      Print the total in the same form: the minutes, a colon and the seconds as two digits. The minutes may go above 59.
    setup: |
      put playlist.txt "3:08 Morning Tide" "$(by 4:45 5:51 2:39) Paper Boats" "12:09 Suite No 2" "2:57 Last Bus Home" "$(by 5:07 3:30 41:11) Lanterns" '0:59 Goodnight'
    check: {output: ordered}
    hints:
      - Turn every length into seconds, add them up, and turn the total back.
      - 'With `awk -F''[: ]''`, `$1` is the minutes and `$2` is the seconds.'
      - At the end, print `s / 60` and `s % 60` with the format `"%d:%02d\n"`.
    solution: |
      awk -F'[: ]' '{s += $1 * 60 + $2} END {printf "%d:%02d\n", s / 60, s % 60}' playlist.txt
    steps:
      - code: s += $1 * 60 + $2
        says: Adds each track's length in seconds.
      - code: printf "%d:%02d\n", s / 60, s % 60
        says: Prints the whole minutes, then the seconds left over, padded to two digits.
    alternative: |
      s=0
      while IFS=': ' read -r min sec _; do s=$((s + min * 60 + 10#$sec)); done < playlist.txt
      printf '%d:%02d\n' $((s / 60)) $((s % 60))
    wrong:
      - answer: |
          awk -F'[: ]' '{m += $1; s += $2} END {print m ":" s}' playlist.txt
        why: The seconds are never carried into minutes.
      - answer: |
          awk -F'[: ]' '{s += $1 * 60 + $2} END {print int(s / 60) ":" s % 60}' playlist.txt
        why: Fewer than ten seconds need a leading zero.
    commands: [awk, printf]

  - title: The longest silence
    task: |
      The weather station reports every few minutes, but some time in the night it went quiet. Each line of `station.log` starts with a date and time in UTC, like `2027-07-05 23:41:10`. The lines are in order, and run past midnight.

      Print the length in seconds of the longest gap between one line and the next. Print only the number.
    setup: |
      t=$(date -u -d '2027-07-05 23:20:00' +%s)
      for gap in 0 300 310 $(by 295 3100 280) 905 $(by 2710 300 1500) 300 $(by 1240 290 4020) 305; do
        roll extra 0 20; roll wind 3 30; t=$((t + gap + extra))
        echo "$(date -u -d @$t '+%F %T') wind=$wind"
      done > station.log
    check: {output: ordered}
    hints:
      - Times are easy to subtract once each is a plain count of seconds.
      - '`date -u -d ''DATE TIME'' +%s` gives that count. With `-f -` in place of `-d`, date converts every line that is piped in.'
      - Pipe the numbers into awk. From the second line on, compare `$1 - last` with the largest gap so far, then set `last = $1`.
    solution: |
      cut -d' ' -f1,2 station.log | date -u -f - +%s |
        awk 'NR > 1 && $1 - last > max {max = $1 - last} {last = $1} END {print max}'
    steps:
      - code: date -u -f - +%s
        says: Turns each date and time into seconds since 1970.
      - code: NR > 1 && $1 - last > max {max = $1 - last}
        says: Keeps the largest difference so far. The first line has nothing before it.
      - code: '{last = $1}'
        says: Remembers this time for the next line.
    alternative: |
      while read -r day time _; do
        now=$(date -u -d "$day $time" +%s)
        echo $((now - ${last:-$now})); last=$now
      done < station.log | sort -n | tail -1
    wrong:
      - answer: awk -F'[ :]' '{t = $2 * 3600 + $3 * 60 + $4} NR > 1 && t - last > max {max = t - last} {last = t} END {print max}' station.log
        why: Without the date, the gap that crosses midnight comes out negative.
      - answer: cut -d' ' -f1,2 station.log | date -u -f - +%s | awk '$1 - last > max {max = $1 - last} {last = $1} END {print max}'
        why: The first line is compared with zero, which makes a gap of 57 years.
    commands: [date, awk, cut]
