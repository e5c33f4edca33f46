theme: Put it in order
blurb: The alphabet is only one kind of order. Sort versions, rank a league and find the best of each class.
scenarios:
  - title: Version 1.10 comes after 1.9
    task: |
      `releases.txt` lists the app's versions, one a line, in no order. Someone sorted them like words and announced the wrong one as the newest.

      Print all the versions from oldest to newest, so that `1.9.0` comes before `1.10.0`.
    setup: |
      put releases.txt 1.10.0 1.2.$(by 3 7 1) $(by 2.0.1 3.1.0 10.0.0) 1.9.0 1.10.12 0.$(by 8 11 4).5 1.10.2
    check: {output: ordered}
    hints:
      - Plain `sort` compares one character at a time, so the 1 of 10 comes before 9.
      - '`sort -n` is no better, as it reads 1.10 as a decimal. There is an option made for versions.'
      - The option is a capital `-V`.
    solution: sort -V releases.txt
    steps:
      - code: sort -V
        says: Compares each run of digits as a whole number.
      - code: releases.txt
        says: The list to sort.
    alternative: sort -t. -k1,1n -k2,2n -k3,3n releases.txt
    wrong:
      - answer: sort releases.txt
        why: As text, 1.10.0 comes before 1.2.
      - answer: sort -n releases.txt
        why: As a decimal, 1.10 is less than 1.9.
    commands: [sort]

  - title: The league table
    task: |
      The five-a-side season is over. Each line of `league.csv` is `team,points,goal difference`, with no header.

      Print the lines in league order: most points first. Teams level on points go by goal difference, highest first, and teams level on both go by name from A to Z.
    setup: |
      put league.csv Rovers,21,4 Wanderers,9,-12 "$(by Athletic Dynamo Casuals),21,4" "Old Boys,21,$(by 11 -3 15)" "Harbour,$(by 30 8 25),17" Millers,9,-2 "United,$(by 14 21 9),0"
    check: {output: ordered}
    hints:
      - '`sort` takes several `-k` options. Each one settles the ties left by the one before.'
      - '`-k2,2` means field 2 alone, and letters after it apply to that key only: `n` for numbers and `r` for reverse.'
      - 'Use `-t,` and three keys: fields 2 and 3 with `nr`, then field 1 plain.'
    solution: sort -t, -k2,2nr -k3,3nr -k1,1 league.csv
    steps:
      - code: -k2,2nr
        says: Points, as numbers, highest first.
      - code: -k3,3nr
        says: Then goal difference, highest first.
      - code: -k1,1
        says: Then the name, in the ordinary direction.
    alternative: awk -F, '{print 2000 - $2, 2000 - $3, $0}' league.csv | sort | cut -d' ' -f3-
    wrong:
      - answer: sort -t, -k2,2nr league.csv
        why: Teams level on points are not ranked by goal difference.
      - answer: sort -t, -rn -k2,2 -k3,3 league.csv
        why: A global -r also reverses the last resort, so tied names run from Z to A.
    commands: [sort]

  - title: Rosettes at the produce show
    task: |
      Each line of `entries.csv` is `class,entry number,weight in grams`, with no header. The two heaviest entries in each class win a rosette. No two in a class weigh the same, and a class with one entry has one winner.

      Print the winners' lines unchanged. Put the classes in order from A to Z, and the heavier entry first within each.
    setup: |
      n=10
      for row in onion:940 marrow:$(by 8200 13100 7600) leek:610 onion:1320 marrow:11450 $(by pumpkin beetroot turnip):2900 leek:$(by 1005 480 890) marrow:9700 onion:$(by 875 1500 990) leek:720 marrow:950; do
        roll step 1 6; n=$((n + step)); echo "${row%:*},$n,${row#*:}"
      done > entries.csv
    check: {output: ordered}
    hints:
      - Sort everything into the final order first. Then keep only the first two lines of each class.
      - 'Two keys do the sorting: `-k1,1` and `-k3,3nr`, with `-t,`.'
      - In awk, `++n[$1]` is how many lines of this class have been seen, counting this one.
    solution: sort -t, -k1,1 -k3,3nr entries.csv | awk -F, '++n[$1] <= 2'
    steps:
      - code: sort -t, -k1,1 -k3,3nr entries.csv
        says: Orders by class, and by falling weight within it.
      - code: ++n[$1] <= 2
        says: Counts the lines of each class, and prints the first two.
    alternative: for class in $(cut -d, -f1 entries.csv | sort -u); do grep "^$class," entries.csv | sort -t, -k3 -rn | head -2; done
    wrong:
      - answer: sort -t, -k3,3nr entries.csv | head -2
        why: Those are the two heaviest in the whole show.
      - answer: sort -t, -k1,1 -k3,3r entries.csv | awk -F, '++n[$1] <= 2'
        why: Compared as text, 950 beats 11450.
    commands: [sort, awk]
