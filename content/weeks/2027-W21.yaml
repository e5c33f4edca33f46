theme: The writer's desk
blurb: Count a manuscript's words, find its habits and catch the slip that the eye skips.
scenarios:
  - title: Is the story short enough?
    task: |
      The short story competition has a strict word limit. Your entry is in several files, all in the folder `story` and all ending in `.txt`. The folder also holds your notes, which do not count.

      Print the total number of words in the `.txt` files. Print only the number. A word is anything between spaces or line ends.
    setup: |
      put story/1-arrival.txt 'The ferry was late, and the island was dark.' "$(by 'Nobody met me.' 'A dog met me at the pier.' 'It rained.')"
      put story/2-lighthouse.txt 'One window was lit at the top of the tower.' 'I counted the steps as I climbed.'
      put story/3-morning.txt "$(by 'By morning the sea had forgotten everything.' 'Then came the sun.' 'We left at dawn and never spoke of it again, not once.')"
      put story/notes.md 'Make the ending less gloomy.'
    check: {output: ordered}
    hints:
      - '`wc -w` counts words, and `story/*.txt` names all the right files.'
      - Given file names, `wc` prints a line for each. Given one stream of text, it prints only a number.
      - Join the files with `cat`, and pipe them into `wc`.
    solution: cat story/*.txt | wc -w
    steps:
      - code: cat story/*.txt
        says: Joins the parts into one stream.
      - code: wc -w
        says: Counts its words.
    alternative: awk '{n += NF} END {print n}' story/*.txt
    wrong:
      - answer: wc -w story/*.txt
        why: That prints a line for each file, and a total with a label.
      - answer: cat story/* | wc -w
        why: The notes are counted too.
    commands: [wc, cat]

  - title: Words you lean on
    task: |
      Your editor says that you repeat yourself. In `draft.txt`, a word is a run of letters, and case does not matter. `common.txt` lists small words to ignore, in lower case, one a line.

      Print the three most frequent of the other words, most frequent first. Each line holds the count, then the word in lower case. There are no ties among them.
    setup: |
      a=$(by suddenly slowly somehow) b=$(by rather really quite) c=$(by theatre garden station)
      put draft.txt "${a^}, the door of the $c opened. It was $b cold," "and the hall was $b dark. The lamp $a went out." "${b^} a shock! And $a the $c was silent;" "the cat, $a awake, was $b cross. ${a^}" "it was morning in the $c."
      put common.txt a and in it of the was
    check: {output: ordered}
    hints:
      - Put one lower-case word on each line. After that it is a matter of filtering and counting.
      - '`tr -cs ''A-Za-z'' ''\n''` turns everything but letters into line breaks. `grep -vxF -f common.txt` drops the listed words.'
      - Lower the case before you filter, then finish with `sort | uniq -c | sort -rn | head -3`.
    solution: tr -cs 'A-Za-z' '\n' < draft.txt | tr A-Z a-z | grep -vxF -f common.txt | sort | uniq -c | sort -rn | head -3
    steps:
      - code: tr -cs 'A-Za-z' '\n' < draft.txt
        says: Puts each word on a line of its own.
      - code: tr A-Z a-z
        says: Lowers the case.
      - code: grep -vxF -f common.txt
        says: Drops lines that are exactly one of the common words.
      - code: sort | uniq -c | sort -rn | head -3
        says: Counts the rest and keeps the top three.
    alternative: grep -oE '[A-Za-z]+' draft.txt | awk 'NR == FNR {skip[$1]; next} {w = tolower($1)} !(w in skip) {n[w]++} END {for (w in n) print n[w], w}' common.txt - | sort -rn | head -3
    wrong:
      - answer: tr ' ' '\n' < draft.txt | grep -vxF -f common.txt | sort | uniq -c | sort -rn | head -3
        why: Capitals and punctuation make one word look like several.
      - answer: tr -cs 'A-Za-z' '\n' < draft.txt | tr A-Z a-z | grep -vf common.txt | sort | uniq -c | sort -rn | head -3
        why: Without -x, every word that contains the letter "a" is dropped.
    commands: [tr, grep, sort, uniq]

  - title: The the doubled word
    task: |
      A word typed twice is easy to miss, most of all across a line break. `speech.txt` holds only words and single spaces, with no punctuation and no empty lines.

      Find each word that is the same as the word just before it, ignoring case, even when that word ended the line above. Print the number of the line that holds the second copy, a space and the word in lower case, in the order of the text.
    setup: |
      w=$(by the our this)
      {
        if ((V)); then echo 'Good evening everyone'; fi
        echo "Thank you all for $(by 'for coming' 'coming here here' 'coming') tonight"
        echo "It is an honour to open $w"
        echo "$w new hall beside the theatre"
        echo "$(by 'We we' 'They they' 'You you') built it in in a single year"
        echo 'and this is only the start'
      } > speech.txt
    check: {output: ordered}
    hints:
      - Walk through the words one at a time, and remember the last one even when a new line begins.
      - In awk, `for (i = 1; i <= NF; i++)` visits each word, and variables keep their values from line to line.
      - Set `w = tolower($i)`. If it equals `last`, print `NR` and `w`. Then set `last = w`.
    solution: awk '{for (i = 1; i <= NF; i++) {w = tolower($i); if (w == last) print NR, w; last = w}}' speech.txt
    steps:
      - code: for (i = 1; i <= NF; i++)
        says: Visits each word of the line.
      - code: if (w == last) print NR, w
        says: Reports a word that equals the one before it.
      - code: last = w
        says: Remembers the word, across line breaks too.
    alternative: |
      grep -noE '[A-Za-z]+' speech.txt | tr 'A-Z:' 'a-z ' | while read -r line word; do
        if [ "$word" = "$last" ]; then echo "$line $word"; fi
        last=$word
      done
    wrong:
      - answer: awk '{for (i = 2; i <= NF; i++) if (tolower($i) == tolower($(i-1))) print NR, tolower($i)}' speech.txt
        why: It looks within each line, and misses the pair across a break.
      - answer: awk '{for (i = 1; i <= NF; i++) {if ($i == last) print NR, $i; last = $i}}' speech.txt
        why: It misses a pair where one copy has a capital.
    commands: [awk, grep]
