theme: Messy exports
blurb: Data arrives with hidden characters, stray spaces and five ways to write one number. Clean it up.
scenarios:
  - title: The invisible character
    task: |
      `guests.txt` was saved on Windows, so each line ends with a carriage return before the newline. The badge printer shows it as a little box, and `cat -A guests.txt` shows it as `^M`.

      Write a copy called `clean.txt` with the carriage returns removed and nothing else changed. Leave `guests.txt` as it is.
    setup: |
      printf '%s\r\n' 'Harbour Rowing Club' "$(by 'River Trust' 'Market Traders' 'Parish Choir')" 'Friends of the Library' "Table $(by 4 9 2) reserved" > guests.txt
    check: {files: [clean.txt]}
    hints:
      - '`tr -d` deletes every copy of a character. A carriage return is written `''\r''`.'
      - '`tr` takes no file names. Feed it with `< guests.txt`.'
      - Send what it prints to the new file with `> clean.txt`.
    solution: tr -d '\r' < guests.txt > clean.txt
    steps:
      - code: tr -d '\r'
        says: Deletes every carriage return.
      - code: < guests.txt > clean.txt
        says: Reads the old file and writes the new one.
    alternative: sed 's/\r$//' guests.txt > clean.txt
    wrong:
      - answer: tr -d '\n' < guests.txt > clean.txt
        why: That deletes the newlines and keeps the carriage returns.
      - answer: tr -d \r < guests.txt > clean.txt
        why: Without quotes the shell drops the backslash, and tr deletes the letter r.
    commands: [tr, sed, dos2unix]

  - title: First come, first served
    task: |
      People signed up for an allotment in `waiting.txt`, one address a line. Some signed up again with other capitals or with spaces around the address, and some lines are empty. The order decides who gets a plot.

      Print the addresses in lower case, without spaces or empty lines. Print each once, in the order in which it first appears.
    setup: |
      a=$(by runner marrow turnip) b=$(by dahlia aster sage)
      put waiting.txt "$a@example.com" $(by '' peas@example.com Beans@example.com) '  Leeks@example.com' '' "$b@example.org " "${a^^}@example.com" 'beans@example.com' 'leeks@example.com  ' '' " ${b^}@Example.org" 'compost@example.net'
    check: {output: ordered}
    hints:
      - Clean the lines first, so that repeats really are equal. Then drop the repeats without sorting.
      - '`tr A-Z a-z` lowers the case, and `tr -d '' ''` removes the spaces.'
      - '`awk ''!seen[$0]++''` prints a line only the first time it comes. Put `NF &&` in front to skip empty lines.'
    solution: tr A-Z a-z < waiting.txt | tr -d ' ' | awk 'NF && !seen[$0]++'
    steps:
      - code: tr A-Z a-z < waiting.txt
        says: Turns capitals into small letters.
      - code: tr -d ' '
        says: Removes the spaces.
      - code: awk 'NF && !seen[$0]++'
        says: Prints each line that is not empty and has not been seen before.
    alternative: sed 's/ //g; /^$/d; s/.*/\L&/' waiting.txt | nl | sort -s -u -k2,2 | sort -n | cut -f2
    wrong:
      - answer: tr A-Z a-z < waiting.txt | tr -d ' ' | sort -u
        why: Sorting loses everyone's place in the queue.
      - answer: awk '!seen[$0]++' waiting.txt
        why: Before cleaning, the repeats do not look equal.
    commands: [tr, awk]

  - title: Commas inside the quotes
    task: |
      The bank's export, `payments.csv`, has a header and the columns `date,payee,amount`. A payee or an amount that holds a comma is wrapped in double quotes, like `"1,250.00"`. No value holds a quotation mark of its own, and all amounts are positive.

      Print the total of the `amount` column with two decimal places and no commas, like `4310.75`.
    setup: |
      roll a 100 899; roll b 10 99; roll c 10 99
      put payments.csv date,payee,amount "2027-05-03,Water board,$b.40" "2027-05-04,\"Nuts, Bolts and Co\",$a.15" "2027-05-05,Landlord,\"1,$a.00\"" "2027-05-06,\"Paper, Ink, Pens\",\"$(by 2 3 12),0$c.99\"" "2027-05-07,Window cleaner,$c.50"
    check: {output: ordered}
    hints:
      - Splitting at every comma breaks the quoted values. Deal with the quotes first.
      - If awk splits at `"`, the quoted parts are the even-numbered fields. Remove the commas from those with `gsub`.
      - With `-v OFS=` the line is put back together without quotes. A second awk can then add up field 3 and use `printf "%.2f\n"`.
    solution: |
      awk -F'"' -v OFS= '{for (i = 2; i <= NF; i += 2) gsub(/,/, "", $i); print}' payments.csv |
        awk -F, 'NR > 1 {sum += $3} END {printf "%.2f\n", sum}'
    steps:
      - code: -F'"' -v OFS=
        says: Splits at quotation marks, and joins the parts again with nothing between them.
      - code: for (i = 2; i <= NF; i += 2) gsub(/,/, "", $i)
        says: Removes the commas from every part that was in quotes.
      - code: NR > 1 {sum += $3}
        says: Each row now has three plain columns, so the third can be added up.
    alternative: grep -oE '("[0-9,.]+"|[0-9.]+)$' payments.csv | tr -d '",' | awk '{sum += $1} END {printf "%.2f\n", sum}'
    wrong:
      - answer: awk -F, 'NR > 1 {sum += $3} END {printf "%.2f\n", sum}' payments.csv
        why: A comma inside quotes shifts the columns.
      - answer: tr -d '"' < payments.csv | awk -F, 'NR > 1 {sum += $NF} END {printf "%.2f\n", sum}'
        why: The last field of 1,250.00 is 250.00, so the thousands are lost.
    commands: [awk, grep]
