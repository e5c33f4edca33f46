theme: Making sense of numbers
blurb: 'A lowest reading, an honest average and a median: small statistics with no calculator.'
scenarios:
  - title: The coldest night
    task: |
      The greenhouse thermometer writes each night's lowest temperature to `nights.txt`, one number a line. Some are below zero.

      Print the lowest number in the file, and nothing else.
    setup: |
      put nights.txt $(by 4.5 '6 3.5' '-2 8 1') -1.5 10 0.5 $(by -11.5 -12 -10.5) 2 -3 12.5 $(by -6 -8.5 -4) 7
    check: {output: ordered}
    hints:
      - Put the numbers in order, then take one from the end that you want.
      - '`sort -n` orders by value, smallest first, and understands minus signs.'
      - Pipe the result into `head -1` to keep the first line.
    solution: sort -n nights.txt | head -1
    steps:
      - code: sort -n nights.txt
        says: Orders the readings as numbers, lowest first.
      - code: head -1
        says: Keeps the first.
    alternative: awk 'NR == 1 || $1 < low {low = $1} END {print low}' nights.txt
    wrong:
      - answer: sort nights.txt | head -1
        why: Without -n, the lines are compared as text.
      - answer: sort -n nights.txt | tail -1
        why: That is the warmest night.
    commands: [sort, head]

  - title: An average with gaps
    task: |
      `survey.csv` has a header and the columns `guest,room,score`. Guests scored their stay from 0 to 10, and those who gave no score have an empty field or `n/a`.

      Print the mean of the scores that were given, with two decimal places. Print only the number. A score of 0 counts.
    setup: |
      echo guest,room,score > survey.csv
      n=0
      for score in 8 n/a 10 0 '' $(by 7 3 9) 9 n/a $(by 6 4 10) '' 7; do
        n=$((n + 1)); roll room 101 130; echo "$n,$room,$score"
      done >> survey.csv
    check: {output: ordered}
    hints:
      - Keep your own count of real scores, rather than dividing by the number of lines.
      - In awk, `$3 ~ /^[0-9]+$/` is true only for a number, so it skips the header too.
      - On those lines, add to `sum` and to `n`. In `END`, use `printf "%.2f\n", sum / n`.
    solution: awk -F, '$3 ~ /^[0-9]+$/ {sum += $3; n++} END {printf "%.2f\n", sum / n}' survey.csv
    steps:
      - code: $3 ~ /^[0-9]+$/
        says: Picks the rows whose score is a number.
      - code: sum += $3; n++
        says: Adds up the scores and counts them.
      - code: printf "%.2f\n", sum / n
        says: Prints the mean with two decimal places.
    alternative: printf '%.2f\n' "$(cut -d, -f3 survey.csv | grep '^[0-9]' | jq -s 'add / length')"
    wrong:
      - answer: awk -F, 'NR > 1 {sum += $3; n++} END {printf "%.2f\n", sum / n}' survey.csv
        why: Missing scores are counted as zeros.
      - answer: awk -F, '$3 + 0 > 0 {sum += $3; n++} END {printf "%.2f\n", sum / n}' survey.csv
        why: The guest who gave 0 is left out.
    commands: [awk]

  - title: The typical wait
    task: |
      One very long wait can spoil an average, so the surgery reports the median. Each `.txt` file in `waits` holds one clinic's waiting times in minutes, one a line, in no order. The median is the middle value once they are sorted, or the mean of the two middle values if the count is even.

      For each file, print its name without the folder or `.txt`, a space and its median with one decimal place, like `eyes 12.0`. Any order will do.
    setup: |
      put waits/dental.txt 12 5 $(by 140 9 8) 7 $(by 18 30 11)
      put waits/eyes.txt 25 8 $(by 14 17 20) 110 9 $(by 21 30 23)
      put waits/$(by bloods physio hearing).txt 4 $(by 11 15 7) 95 6
    check: {output: unordered}
    hints:
      - Take the files one at a time in a `for` loop, and sort each with `sort -n`.
      - In awk, store the sorted values as `v[NR] = $1`. `basename "$f" .txt` gives the name, which `-v` can pass in.
      - The mean of `v[int((NR + 1) / 2)]` and `v[int(NR / 2) + 1]` is right for odd and even counts alike.
    solution: |
      for f in waits/*.txt; do
        sort -n "$f" | awk -v name="$(basename "$f" .txt)" '{v[NR] = $1}
          END {printf "%s %.1f\n", name, (v[int((NR + 1) / 2)] + v[int(NR / 2) + 1]) / 2}'
      done
    steps:
      - code: sort -n "$f"
        says: Puts one clinic's times in order.
      - code: '{v[NR] = $1}'
        says: Stores them by position.
      - code: (v[int((NR + 1) / 2)] + v[int(NR / 2) + 1]) / 2
        says: Averages the two middle values. With an odd count, both are the same one.
    alternative: |
      cd waits
      for f in *.txt; do
        printf '%s %.1f\n' "${f%.txt}" "$(jq -s 'sort | (.[(length - 1) / 2 | floor] + .[length / 2 | floor]) / 2' "$f")"
      done
    wrong:
      - answer: for f in waits/*.txt; do awk -v name="$(basename "$f" .txt)" '{s += $1} END {printf "%s %.1f\n", name, s / NR}' "$f"; done
        why: That is the mean, which one long wait drags upwards.
      - answer: for f in waits/*.txt; do sort -n "$f" | awk -v name="$(basename "$f" .txt)" '{v[NR] = $1} END {printf "%s %.1f\n", name, v[int((NR + 1) / 2)]}'; done
        why: With an even count, it takes only the lower of the two middle values.
    commands: [sort, awk, for]
