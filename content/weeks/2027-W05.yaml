theme: No spreadsheet needed
blurb: A CSV file is only text with commas. Pick its columns, sort its rows and cope when the columns move.
scenarios:
  - title: Two columns for the printer
    task: |
      The garden centre is printing shelf labels, and the printer must not see what you paid for the plants. `plants.csv` has the columns `code,name,cost,price`, and no value holds a comma.

      Print only the `name` and `price` columns, with a comma between them. Keep the header line and the order of the rows.
    setup: |
      echo code,name,cost,price > plants.csv
      for name in Lavender 'Sweet pea' $(by Foxglove Lupin Aster) 'Japanese maple' Thyme; do
        roll code 100 999; roll cost 1 9; echo "P$code,$name,$cost.20,$((cost * 2)).99"
      done >> plants.csv
    check: {output: ordered}
    hints:
      - '`cut` keeps chosen columns of every line.'
      - '`-d` names the separator, and `-f` lists the columns by number.'
      - The separator is a comma, `-d,`, and you want columns 2 and 4.
    solution: cut -d, -f2,4 plants.csv
    steps:
      - code: cut -d,
        says: Splits each line at commas.
      - code: -f2,4
        says: Keeps the second and fourth columns.
    alternative: awk -F, '{print $2 "," $4}' plants.csv
    wrong:
      - answer: cut -f2,4 plants.csv
        why: Without -d, cut splits at tabs. There are none, so it prints whole lines.
      - answer: cut -d, -f2-4 plants.csv
        why: A dash means a range, so the cost is printed too.
    commands: [cut]

  - title: Sort the rows, not the header
    task: |
      The walking club wants its routes listed from shortest to longest. `walks.csv` has a header, `route,start,km`, and no two routes are the same length.

      Print the whole table with the header still on top, and the rows sorted by `km`, smallest first. Do not change the file.
    setup: |
      put walks.csv route,start,km "Ridge loop,Top car park,$(by 14.5 8.5 21)" "Mill pond,Church,$(by 3 12 4.5)" "Coast path,Harbour,$(by 22 19.5 9)" "Bluebell wood,School,7.5" "Old railway,Station,11" "Quarry,Church,0.8"
    check: {output: ordered}
    hints:
      - Treat the header and the rows separately, with two commands.
      - '`head -1` prints the header, and `tail -n +2` prints everything from line 2 on.'
      - Pipe the rows into `sort`, with `-t,` for the separator and `-k3,3n` for a numeric third column.
    solution: head -1 walks.csv; tail -n +2 walks.csv | sort -t, -k3,3n
    steps:
      - code: head -1 walks.csv
        says: Prints the header first.
      - code: tail -n +2 walks.csv
        says: Passes on every line but the header.
      - code: sort -t, -k3,3n
        says: Sorts by the third column as a number.
    alternative: '{ read -r header; echo "$header"; sort -t, -k3 -g; } < walks.csv'
    wrong:
      - answer: head -1 walks.csv; tail -n +2 walks.csv | sort -t, -k3
        why: Sorted as text, 11 comes before 7.5.
      - answer: tail -n +2 walks.csv | sort -t, -k3,3n
        why: The header is lost.
    commands: [head, tail, sort]

  - title: The column that moves
    task: |
      Each branch sends its member list with the columns in an order of its own. Every `.csv` file in `branches` has a header with exactly one column called `email`. No value holds a comma.

      Print every value from the `email` column of every file, one a line, in any order. Leave out the headers. The column may be in another place next time.
    setup: |
      i=0
      for branch in north harbour $(by market castle airport); do
        case $(((i + V) % 3)) in
          0) order='$1, $2, $3, $4' ;;
          1) order='$2, $4, $1, $3' ;;
          2) order='$3, $1, $4, $2' ;;
        esac
        i=$((i + 1)); roll id 100 899
        { echo id,email,backup_email,plan; for n in $id $((id + 4)) $((id + 9)); do echo "$n,$(by member guest walker)$n@example.$(by com org com),spare$n@example.$(by org com com),yearly"; done; } |
          awk -F, -v OFS=, "{print $order}" | put branches/$branch.csv
      done
    check: {output: unordered}
    hints:
      - Read each file's header to learn which column number to print.
      - In awk, `FNR == 1` is true on the first line of each file, and `$c` is the field whose number is in `c`.
      - On a header, loop `i` from 1 to `NF`, set `c = i` where `$i == "email"`, then say `next`. On other lines, print `$c`.
    solution: awk -F, 'FNR == 1 {for (i = 1; i <= NF; i++) if ($i == "email") c = i; next} {print $c}' branches/*.csv
    steps:
      - code: FNR == 1
        says: True for the header of each file. NR would be 1 only for the first file.
      - code: if ($i == "email") c = i
        says: Remembers the number of the column with exactly that name.
      - code: '{print $c}'
        says: Prints that column from each row.
    alternative: |
      for f in branches/*.csv; do
        n=$(head -1 "$f" | tr , '\n' | grep -nx email | cut -d: -f1)
        tail -n +2 "$f" | cut -d, -f"$n"
      done
    wrong:
      - answer: tail -q -n +2 branches/*.csv | cut -d, -f2
        why: The address is in column 2 of only one file.
      - answer: cat branches/*.csv | tr , '\n' | grep @
        why: That picks up the backup addresses too.
    commands: [awk, cut]
