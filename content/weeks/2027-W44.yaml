theme: Keeping logs in check
blurb: Logs only ever grow. Empty one, squeeze the old ones, and rotate the rest by hand.
scenarios:
  - title: Empty it, do not remove it
    task: |
      `logs/debug.log` has grown huge, and none of it is needed. The program that writes it holds it open, so deleting the file would free no space.

      Make `logs/debug.log` completely empty, 0 bytes long. It must stay the same file, not be replaced by a new one. `viewer/debug.log` is a second name for it, and will be empty too if you do it right.
    setup: |
      for ((i = 1; i <= $(by 40 25 55); i++)); do echo "debug: polling, attempt $i"; done | put logs/debug.log
      put logs/orders.log 'order 1 paid'; mkdir viewer; ln logs/debug.log viewer/debug.log
    check:
      files: [logs, viewer]
      inspect:
        run: stat -c '%n has %h names' logs/debug.log
        shows: the names of the log
    hints:
      - You want to change the file's length, not remove its name.
      - "`truncate` sets a file's size. A `>` redirection also empties a file, before anything is written."
      - Give `truncate` the option `-s` with the size that you want, then the path.
    solution: truncate -s 0 logs/debug.log
    steps:
      - code: truncate -s 0
        says: Cuts a file down to no bytes.
      - code: logs/debug.log
        says: It is still the same file, so the program carries on writing to it.
    alternative: |
      : > logs/debug.log
    wrong:
      - answer: rm logs/debug.log; touch logs/debug.log
        why: That is a new file. The old one lives on under its other name.
      - answer: echo > logs/debug.log
        why: echo writes a newline, so one byte is left.
    commands: [truncate]

  - title: Squeeze all but the latest
    task: |
      The `daily` folder gains a log each day, named by its date. The one with the latest name is still being written to, and some old ones are compressed already.

      Compress with gzip every `.log` file in `daily` except the one with the latest name, so that each `NAME.log` is replaced by `NAME.log.gz`. Leave the existing `.gz` files as they are.
    setup: |
      for day in $(by '26 27 28 29 30' '20 21 22 23' '11 12 13 14 15 16'); do roll n 10 99; put daily/2027-10-$day.log "$n visits on day $day"; done
      gzip daily/2027-10-$(by 26 20 11).log
    check:
      free: [daily]
      inspect:
        run: for f in daily/*; do echo "$f"; case $f in *.gz) zcat "$f" ;; *) cat "$f" ;; esac; done
        shows: the logs and what they hold
    hints:
      - Names with the year first sort by date, so the latest is the last in the list.
      - "`head -n -1` prints every line but the last."
      - List `daily/*.log`, drop the last line, and hand the rest to `gzip` with `xargs`.
    solution: ls daily/*.log | head -n -1 | xargs gzip
    steps:
      - code: ls daily/*.log
        says: Lists the uncompressed logs, oldest first.
      - code: head -n -1
        says: Drops the last one.
      - code: xargs gzip
        says: Replaces each of the others with a compressed file.
    alternative: logs=(daily/*.log); gzip "${logs[@]:0:${#logs[@]}-1}"
    wrong:
      - answer: gzip daily/*.log
        why: The log that is still in use is compressed too.
      - answer: ls daily/*.log | tail -n +2 | xargs gzip
        why: That spares the oldest, not the latest.
    commands: [gzip, head, xargs]

  - title: Rotate by hand
    task: |
      The `var` folder holds `app.log` and its older copies: `app.log.1`, `app.log.2` and so on, with no gaps. How many there are varies from one machine to the next.

      Rotate them. Each `app.log.N` takes the next number up, `app.log` becomes `app.log.1`, and a new, empty `app.log` is made. No log may be lost.
    setup: |
      put var/app.log 'this week'
      for ((n = 1; n <= $(by 11 4 13); n++)); do put var/app.log.$n "$n weeks ago"; done
    check: {files: [var]}
    hints:
      - If you rename 1 to 2 first, the old 2 is lost. Start with the highest number.
      - Count the numbered files, and go down from there. Sorting names as text would put 10 before 2.
      - Loop over `$(seq "$count" -1 1)`, moving number `$n` to `$((n + 1))`. Deal with `app.log` after the loop.
    solution: |
      cd var
      count=$(ls app.log.* | wc -l)
      for n in $(seq "$count" -1 1); do mv "app.log.$n" "app.log.$((n + 1))"; done
      mv app.log app.log.1 && touch app.log
    steps:
      - code: count=$(ls app.log.* | wc -l)
        says: With no gaps, the count is also the highest number.
      - code: $(seq "$count" -1 1)
        says: Counts down, so that each new name is free by the time that it is needed.
      - code: mv app.log app.log.1 && touch app.log
        says: Rotates the current log, and starts a new one.
    alternative: |
      cd var; ls app.log.* | cut -d. -f3 | sort -rn | awk '{print "app.log." $1, "app.log." ($1 + 1)}' | xargs -n 2 mv; cp app.log app.log.1; : > app.log
    wrong:
      - answer: cd var; for n in $(seq $(ls app.log.* | wc -l)); do mv app.log.$n app.log.$((n + 1)); done; mv app.log app.log.1; touch app.log
        why: Counting upwards, each move overwrites the next log.
      - answer: cd var; for f in $(ls -r app.log.*); do mv $f app.log.$((${f##*.} + 1)); done; mv app.log app.log.1; touch app.log
        why: As text, 9 sorts after 10, so it is moved first and overwrites it.
    commands: [mv, seq, for, touch]
