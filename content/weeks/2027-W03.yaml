theme: What the web server saw
blurb: Every request leaves a line behind. Find broken links, the rush hour and the pages that keep failing.
scenarios:
  - title: Pages that are not there
    task: |
      The museum's site has been rebuilt, and visitors are meeting "not found" pages. In `access.log`, split at spaces, field 7 is the path and field 9 is the status.

      Print the path of every request whose status is 404, one a line, in the order of the log. Keep any repeats.
    setup: |
      i=10
      for hit in /:200:5120 $(by '' /news:404:310 '/shop:200:153 /faq:404:288') /$(by tickets shop cafe).html:404:153 /room/404:200:2210 /logo.png:200:404 /old/$(by map tours fossils):404:153 /visit:301:0 /$(by tickets jobs press).html:404:153 /events:200:7404; do
        IFS=: read -r page status bytes <<< "$hit"; roll host 2 99; i=$((i + 3))
        echo "192.0.2.$host - - [18/Jan/2027:08:$i:07 +0000] \"GET $page HTTP/1.1\" $status $bytes"
      done > access.log
    check: {output: ordered}
    hints:
      - 404 also turns up in paths and sizes, so test the status field alone.
      - '`awk` splits each line at spaces, and calls the fields `$1`, `$2` and so on.'
      - The shape is `awk 'TEST {print FIELD}' access.log`, and the test here is `$9 == 404`.
    solution: awk '$9 == 404 {print $7}' access.log
    steps:
      - code: $9 == 404
        says: Picks the lines whose ninth field is 404.
      - code: '{print $7}'
        says: Prints the path from those lines.
    alternative: grep '" 404 ' access.log | cut -d' ' -f7
    wrong:
      - answer: grep 404 access.log | cut -d' ' -f7
        why: This also finds 404 in a path and in the sizes.
      - answer: awk '$9 == 404' access.log
        why: That prints whole lines, not only the paths.
    commands: [awk, grep, cut]

  - title: Which hour is the rush?
    task: |
      You need a quiet hour for maintenance, so first you want to see the shape of the day. `access.log` covers one day, with times written like `[19/Jan/2027:14:05:33 +0000]`.

      For each hour that has requests, print the two-digit hour, a space and the number of requests, like `09 4`. Put the earliest hour first.
    setup: |
      for hour in $(by 06 05 07) 09 12 13 $(by 18 20 22); do
        roll n 1 9
        for ((i = 0; i < n; i++)); do
          roll host 2 250; pick page / /timetable /fares /alerts
          echo "198.51.100.$host - - [19/Jan/2027:$hour:$((10 + i * 5)):33 +0000] \"GET $page HTTP/1.1\" 200 1840"
        done
      done > access.log
    check: {output: ordered}
    hints:
      - Look at what stands on either side of the hour.
      - With a colon as the separator, the hour is field 2. `uniq -c` can count the hours.
      - '`uniq -c` puts the count first. Swap the columns with `awk ''{print $2, $1}''`.'
    solution: |
      cut -d: -f2 access.log | sort | uniq -c | awk '{print $2, $1}'
    steps:
      - code: 'cut -d: -f2 access.log'
        says: 'Keeps what lies between the first two colons: the hour.'
      - code: sort | uniq -c
        says: Counts the requests in each hour.
      - code: awk '{print $2, $1}'
        says: Puts the hour before its count.
    alternative: |
      awk -F: '{n[$2]++} END {for (h in n) print h, n[h]}' access.log | sort
    wrong:
      - answer: 'cut -d: -f2 access.log | sort | uniq -c'
        why: The columns are the wrong way round.
      - answer: cut -d' ' -f4 access.log | sort | uniq -c | awk '{print $2, $1}'
        why: Field 4 is the whole time stamp, so this counts each second.
    commands: [cut, uniq, awk]

  - title: Pages that fail too often
    task: |
      Busy pages have the most errors simply because they are busy. You want the pages with a bad share of errors. In `access.log`, field 7 is the path and field 9 is the status. A status of 500 or more is a failure.

      Print each page for which more than half of the requests failed, one a line, in any order. A page is the path without its query: leave off any `?` and what follows it.
    setup: |
      for row in /home:12:4 /$(by pay refund basket):5:4 /search:6:$(by 2 5 1) /$(by export upload print):3:2 /help:4:2; do
        IFS=: read -r page all bad <<< "$row"
        for ((i = 0; i < all; i++)); do
          status=200 query=; roll at 10 59
          if ((i < bad)); then pick status 500 502 503; fi
          if ((i % 2)); then query="?id=$at"; fi
          echo "203.0.113.$((at + i)) - - [20/Jan/2027:11:$at:02 +0000] \"GET $page$query HTTP/1.1\" $status 912"
        done
      done | sort -k4,4 > access.log
    check: {output: unordered}
    hints:
      - 'Keep two counts for each page: all its requests, and those that failed.'
      - In awk, `sub(/\?.*/, "", $7)` removes the query, and `all[$7]++` counts by page.
      - Add `bad[$7]++` when `$9 >= 500`. In an `END` block, loop over the pages and test `bad[p] * 2 > all[p]`.
    solution: |
      awk '{sub(/\?.*/, "", $7); all[$7]++}
        $9 >= 500 {bad[$7]++}
        END {for (p in all) if (bad[p] * 2 > all[p]) print p}' access.log
    steps:
      - code: sub(/\?.*/, "", $7); all[$7]++
        says: Drops the query, then counts the request under its page.
      - code: $9 >= 500 {bad[$7]++}
        says: Counts the failures separately.
      - code: if (bad[p] * 2 > all[p]) print p
        says: Prints a page if its failures are more than half.
    alternative: |
      sed 's/?[^ ]*//' access.log | awk '{lead[$7] += ($9 >= 500 ? 1 : -1)} END {for (p in lead) if (lead[p] > 0) print p}'
    wrong:
      - answer: awk '$9 >= 500 {print $7}' access.log | cut -d'?' -f1 | sort -u
        why: That lists every page that has ever failed.
      - answer: awk '{all[$7]++} $9 >= 500 {bad[$7]++} END {for (p in all) if (bad[p] * 2 > all[p]) print p}' access.log
        why: With the query left on, one page is counted as many.
    commands: [awk, sed]
