theme: The café on the corner
blurb: The café keeps everything in text files, and you are helping out. Find a password, count the takings and treat the regulars.
scenarios:
  - title: What is the Wi-Fi password?
    task: |
      A customer asks for the Wi-Fi password, and the queue is growing. It is written somewhere in `notebook.txt`, among the recipes and reminders.

      Print the one line of `notebook.txt` that contains the word `password`. Print the whole line and nothing else. Try things in the terminal first: you cannot break anything.
    setup: |
      notes=('Open at 7, and warm the cups first.' 'Flat white: two shots, thin foam.' 'The milk comes on Mondays and Thursdays.' 'If the Wi-Fi drops, restart the box under the till.' 'Scones: 12 minutes at 220 degrees.' 'The cat is not ours. Do not feed the cat.' 'Oat milk is on the bottom shelf.' 'Water the fern on Fridays.' 'The spare key is at the bakery.' 'Descale the machine once a month.' 'The cat may have one small piece of ham.' 'Lock the back door before you leave.')
      at=$(by 7 2 10)
      put notebook.txt "${notes[@]:0:at}" "Guest Wi-Fi password: $(by warm-cinnamon-bun extra-hot-mocha lemon-drizzle-42)" "${notes[@]:at}"
    check: {output: ordered}
    hints:
      - '`cat notebook.txt` shows the whole notebook. You want a command that shows only the lines with a certain word.'
      - That command is `grep`.
      - Type `grep`, then the word to look for, then the name of the file, with spaces between them.
    solution: grep password notebook.txt
    steps:
      - code: grep password
        says: Prints each line that contains this word.
      - code: notebook.txt
        says: The file to look in.
    alternative: sed -n '/password/p' notebook.txt
    wrong:
      - answer: cat notebook.txt
        why: That prints the whole notebook, scones and all.
      - answer: grep Wi-Fi notebook.txt
        why: Two lines mention the Wi-Fi, and only one has the password.
    commands: [grep, cat]

  - title: Cashing up
    task: |
      The door is shut and the chairs are on the tables. Each line of `till.txt` is one sale: the item as a single word, how many were sold, and the price of one in pence.

      Print the day's takings in pence. Print only the number.
    setup: |
      for item in latte:340 scone:275 tea:220 mocha:365 flapjack:250 latte:340 toastie:595 tea:220; do
        roll sold 1 4; echo "${item%:*} $sold ${item#*:}"
      done > till.txt
    check: {output: ordered}
    hints:
      - '`awk` runs a little program on every line, and calls the line''s words `$1`, `$2` and `$3`. Try `awk ''{print $2 * $3}'' till.txt`.'
      - Instead of printing each amount, add it to a running total with `total += ...`.
      - A block marked `END` runs once, after the last line. The shape is `awk '{...} END {print total}' till.txt`.
    solution: awk '{total += $2 * $3} END {print total}' till.txt
    steps:
      - code: total += $2 * $3
        says: For each sale, adds the number sold times the price.
      - code: END {print total}
        says: Prints the total after the last line.
    alternative: |
      total=0
      while read -r item sold price; do total=$((total + sold * price)); done < till.txt
      echo "$total"
    wrong:
      - answer: awk '{total += $3} END {print total}' till.txt
        why: Three teas are charged as one.
      - answer: awk '{total += $2 * $3; print total}' till.txt
        why: Without END, the running total is printed after every sale.
    commands: [awk]

  - title: Who has earned a free coffee?
    task: |
      Anyone who came in on at least 4 different days this week gets a free coffee. The folder `visits` has one file a day, with a loyalty card's number on a line for each visit. Coming twice in one day still counts as one day.

      Print the number of every card that has earned a coffee, once each, one a line, in any order. Print nothing else.
    setup: |
      a=$(by 104 231 318) b=$(by 127 250 342) c=$(by 163 277 365) d=$(by 188 296 391)
      put visits/mon.txt $a $c $b $c 410
      put visits/tue.txt $d $a $c $c 455
      put visits/wed.txt $b 410 $a $d
      put visits/thu.txt $c $a 472 $b $a
      put visits/fri.txt 455 $d $b $a $(by 410 455 472)
      put visits/sat.txt $(by $d 410 455) 472 490
    check: {output: unordered}
    hints:
      - First make each card appear at most once for each day. Then count across the days.
      - '`sort -u FILE` drops the repeats within one file. A `for` loop can do that to each file in turn.'
      - Pipe the whole loop into `sort | uniq -c`. Then `awk '$1 >= 4 {print $2}'` keeps the cards with a high enough count.
    solution: for day in visits/*; do sort -u "$day"; done | sort | uniq -c | awk '$1 >= 4 {print $2}'
    steps:
      - code: for day in visits/*; do sort -u "$day"; done
        says: Lists each day's cards, with no repeats within a day.
      - code: sort | uniq -c
        says: Counts the days on which each card appears.
      - code: awk '$1 >= 4 {print $2}'
        says: Prints the card where the count is 4 or more.
    alternative: awk '!seen[FILENAME, $1]++ && ++days[$1] == 4' visits/*
    wrong:
      - answer: cat visits/* | sort | uniq -c | awk '$1 >= 4 {print $2}'
        why: That counts visits. One card has five visits on only three days.
      - answer: sort -u visits/* | uniq -c | awk '$1 >= 4 {print $2}'
        why: Dropping repeats across all the files leaves every card with a count of 1.
    commands: [for, sort, uniq, awk]
