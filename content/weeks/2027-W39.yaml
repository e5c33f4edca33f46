theme: Changing shape
blurb: The right data in the wrong shape. Lay lists side by side, spread one out and turn a table on its side.
scenarios:
  - title: Side by side
    task: |
      For the pub quiz, `countries.txt` has one country a line, and `capitals.txt` has their capitals in the same order. The quiz app wants them in one list.

      Print each country, a comma and its capital, like `Peru,Lima`, in the order of the files.
    setup: |
      put countries.txt Norway "$(by Kenya Ghana Egypt)" 'New Zealand' "$(by Chile Cuba Canada)" Japan
      put capitals.txt Oslo "$(by Nairobi Accra Cairo)" Wellington "$(by Santiago Havana Ottawa)" Tokyo
    check: {output: ordered}
    hints:
      - '`cat` puts files one after another. Another command puts them side by side.'
      - '`paste` joins line 1 to line 1, line 2 to line 2 and so on, with a tab between.'
      - '`-d,` makes it use a comma. Name the countries'' file first.'
    solution: paste -d, countries.txt capitals.txt
    steps:
      - code: paste -d,
        says: Joins matching lines with a comma.
      - code: countries.txt capitals.txt
        says: The files, from left to right.
    alternative: awk '{getline capital < "capitals.txt"; print $0 "," capital}' countries.txt
    wrong:
      - answer: paste countries.txt capitals.txt
        why: The separator is a tab unless you choose another.
      - answer: cat countries.txt capitals.txt
        why: That prints all the countries, then all the capitals.
    commands: [paste]

  - title: One allergen to a line
    task: |
      Each line of `dishes.tsv` has a dish, a tab and its allergens, with commas between them. Every dish has at least one. The labelling system wants them one at a time.

      Print a line for each dish and allergen, as `dish:allergen`, like `Fish pie:milk`. Any order will do.
    setup: |
      printf '%s\t%s\n' 'Fish pie' fish,milk,wheat "$(by 'Carrot cake' Brownie 'Bakewell tart')" 'egg,tree nuts,wheat,milk' Hummus sesame 'Leek soup' $(by celery,milk celery celery,milk,mustard) > dishes.tsv
    check: {output: unordered}
    hints:
      - Each line in needs several lines out, so you need a loop over the allergens.
      - With `awk -F'[\t,]'`, both tabs and commas separate fields. The dish is `$1` and the rest are allergens.
      - Loop with `for (i = 2; i <= NF; i++)`, and print `$1 ":" $i`.
    solution: awk -F'[\t,]' '{for (i = 2; i <= NF; i++) print $1 ":" $i}' dishes.tsv
    steps:
      - code: -F'[\t,]'
        says: Splits at tabs and commas, but not at spaces.
      - code: for (i = 2; i <= NF; i++) print $1 ":" $i
        says: Prints the dish once with each of the other fields.
    alternative: while IFS=$'\t' read -r dish list; do echo "$list" | tr , '\n' | sed "s/^/$dish:/"; done < dishes.tsv
    wrong:
      - answer: tr '\t,' ':\n' < dishes.tsv
        why: Only the first allergen keeps the name of its dish.
      - answer: awk -F'[\t,]' '{print $1 ":" $2}' dishes.tsv
        why: Every allergen after the first is lost.
    commands: [awk, tr]

  - title: Turn the table on its side
    task: |
      `rain.csv` has a row for each town and a column for each month, but the charting tool wants it the other way round. Every row has the same number of values, and the table may be any size.

      Print the table with rows and columns swapped, headings included: the first column becomes the first row, and so on. Separate values with commas, with none at the end of a line.
    setup: |
      months=$(by 'jan feb mar apr' 'may jun' 'jul aug sep oct nov')
      echo "town,${months// /,}" > rain.csv
      for town in $(by 'Leeds Bath Derby Truro Ely' 'Perth York Hull' 'Wells Ripon'); do
        row=$town
        for month in $months; do roll mm 20 140; row+=,$mm; done
        echo "$row"
      done >> rain.csv
    check: {output: ordered}
    hints:
      - Nothing can be printed until the last row is read, so build the new rows as you go.
      - 'In awk, keep a string for each column: for every field, add `$i` to the end of `row[i]`, with a comma first unless `NR == 1`.'
      - In `END`, print `row[1]` to `row[NF]` with a counting loop.
    solution: |
      awk -F, '{for (i = 1; i <= NF; i++) row[i] = (NR == 1 ? $i : row[i] "," $i)}
        END {for (i = 1; i <= NF; i++) print row[i]}' rain.csv
    steps:
      - code: 'row[i] = (NR == 1 ? $i : row[i] "," $i)'
        says: Starts a new row for each column, or adds to it.
      - code: END {for (i = 1; i <= NF; i++) print row[i]}
        says: Prints the new rows in order.
    alternative: |
      n=$(head -1 rain.csv | tr , '\n' | wc -l)
      for i in $(seq "$n"); do cut -d, -f"$i" rain.csv | paste -sd,; done
    wrong:
      - answer: for i in 1 2 3 4 5; do cut -d, -f$i rain.csv | paste -sd,; done
        why: It only works for a table with five columns.
      - answer: awk -F, '{for (i = 1; i <= NF; i++) row[i] = row[i] $i ","} END {for (i = 1; i <= NF; i++) print row[i]}' rain.csv
        why: Every line ends with a stray comma.
    commands: [awk, cut, paste]
