theme: Two lists
blurb: What do two lists share, what is missing from one, and how do you join them into one table?
scenarios:
  - title: Films you both want to see
    task: |
      Two flatmates have each made a list of films, one title a line. `alice.txt` and `bob.txt` are both already sorted, and neither has repeats.

      Print the titles that are in both lists, one a line, in any order. Only a whole title counts as the same.
    setup: |
      printf '%s\n' 'Cold Harbour' 'Night Train' "$(by 'Paper Moons' 'Glass Hill' 'Red Kite')" 'The Long Tide' 'Winter Bees' | sort > alice.txt
      printf '%s\n' 'Cold Harbour' 'Dust' 'Night Train Returns' "$(by 'Paper Moons' 'Glass Hill' 'Salt')" 'Winter Bees' | sort > bob.txt
    check: {output: unordered}
    hints:
      - '`comm` compares two sorted files. Try it on these two.'
      - 'It prints three columns: only in the first, only in the second, and in both.'
      - The options `-1`, `-2` and `-3` each hide a column. Hide the first two.
    solution: comm -12 alice.txt bob.txt
    steps:
      - code: comm
        says: Compares two sorted files line by line.
      - code: '-12'
        says: Hides the lines that are in only one of them.
    alternative: sort alice.txt bob.txt | uniq -d
    wrong:
      - answer: comm -3 alice.txt bob.txt
        why: The number names the column to hide, so this hides the shared titles.
      - answer: grep -f alice.txt bob.txt
        why: Without -x, "Night Train" also matches its sequel.
    commands: [comm, uniq]

  - title: Who has not replied?
    task: |
      The reunion is next week, and it is time to send reminders. `invited.txt` has one address a line, in lower case. `replied.txt` has the addresses as people typed them, with stray capitals. Neither is sorted.

      Print the addresses from `invited.txt` that are not in `replied.txt`, ignoring case. Compare whole addresses. One a line, in lower case, in any order.
    setup: |
      printf '%s@example.com\n' rowing chess $(by drama choir band) art smart hockey $(by library debate tennis) > invited.txt
      printf '%s\n' Hockey@Example.com art@example.com $(by ROWING CHESS ROWING)@example.com visitor@example.org $(by library debate band)@example.com > replied.txt
    check: {output: unordered}
    hints:
      - '`grep -f FILE` takes its patterns from a file, and `-v` prints the lines that match none of them.'
      - '`-i` ignores case, and `-F` makes a dot an ordinary dot.'
      - One address ends with another. Add `-x`, so that only a whole line is a match.
    solution: grep -vixF -f replied.txt invited.txt
    steps:
      - code: -vixF
        says: Keeps lines that do not match, ignoring case, comparing whole lines as plain text.
      - code: -f replied.txt
        says: Uses each reply as a pattern.
    alternative: comm -23 <(sort invited.txt) <(tr A-Z a-z < replied.txt | sort)
    wrong:
      - answer: grep -vxF -f replied.txt invited.txt
        why: People who typed a capital get a reminder that they do not need.
      - answer: grep -vi -f replied.txt invited.txt
        why: The reply from art@ also matches smart@, who has not replied.
    commands: [grep, comm, tr]

  - title: Stock for every product
    task: |
      The shop's catalogue and the warehouse count come from different systems. `products.csv` has rows of `code,name`, and `stock.csv` has rows of `code,count`. Neither is sorted or has a header, and no code repeats within a file.

      For every product, print `code,name,count`, sorted by code. Use `0` where the warehouse has no row for it. Leave out warehouse codes that are not in the catalogue.
    setup: |
      put products.csv 'K40,Tea towel' 'B12,Bread knife' "$(by M07 A07 T07),Mixing bowl" 'C33,Egg timer' 'W21,Whisk'
      roll a 2 40; roll b 2 40; roll c 2 40
      put stock.csv W21,$a Z99,14 $(by B12 C33 B12),$b K40,$c D50,3
    check: {output: ordered}
    hints:
      - You need every row of the first file, with a value looked up in the second.
      - '`join -t,` pairs rows by their first field, but both inputs must be sorted. `<(sort FILE)` does that on the way.'
      - '`-a 1` keeps products with no partner. `-e 0` fills the gap, but only when you list the columns with `-o 1.1,1.2,2.2`.'
    solution: join -t, -a 1 -e 0 -o 1.1,1.2,2.2 <(sort products.csv) <(sort stock.csv)
    steps:
      - code: join -t, -a 1
        says: Pairs rows by code, and keeps the first file's rows that have no partner.
      - code: -e 0 -o 1.1,1.2,2.2
        says: Lists the columns to print, with 0 for one that is missing.
      - code: <(sort products.csv) <(sort stock.csv)
        says: Gives join a sorted copy of each file.
    alternative: awk -F, 'NR == FNR {n[$1] = $2; next} {print $0 "," (n[$1] + 0)}' stock.csv products.csv | sort
    wrong:
      - answer: join -t, <(sort products.csv) <(sort stock.csv)
        why: Products with no stock row vanish.
      - answer: join -t, -a 1 <(sort products.csv) <(sort stock.csv)
        why: They are kept, but have no 0 at the end.
    commands: [join, sort, awk]
