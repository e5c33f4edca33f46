theme: Around the database
blurb: Run a file of SQL, rescue one table from a dump and find the query that costs the most.
scenarios:
  - title: Run the migration
    task: |
      A colleague has written the week's database changes in `migrate.sql`. They are for the PostgreSQL database `shop` on this machine.

      Write one `psql` command that connects to `shop` as the database user `alice` and runs that file. Give no host or port.
    hints:
      - '`psql` needs three things here: a user, a database and a file.'
      - A capital `-U` names the user, and `-d` names the database.
      - '`-f` names a file of commands to run.'
    solution: psql -U alice -d shop -f migrate.sql
    steps:
      - code: -U alice -d shop
        says: Connects to this database as this user.
      - code: -f migrate.sql
        says: Runs the commands in the file, then exits.
    alternative: psql -U alice shop < migrate.sql
    accepted:
      - psql -U alice -d shop < migrate.sql
      - psql -U alice -f migrate.sql shop
      - psql -U alice shop -f migrate.sql
      - psql shop alice -f migrate.sql
      - psql shop alice < migrate.sql
      - psql -d shop alice -f migrate.sql
      - psql -U alice -d shop -c '\i migrate.sql'
      - psql --username=alice --dbname=shop --file=migrate.sql
      - cat migrate.sql | psql -U alice -d shop
      - cat migrate.sql | psql -U alice shop
      - psql --user alice -d shop -f migrate.sql
      - psql 'dbname=shop user=alice' -f migrate.sql
    wrong:
      - answer: psql -U alice -d shop -c migrate.sql
        why: -c takes SQL itself, not the name of a file.
      - answer: psql -U shop -d alice -f migrate.sql
        why: The user and the database are swapped.
    commands: [psql]

  - title: One table out of the dump
    task: |
      Someone emptied the `orders` table, and all you have is the full dump, `shop.sql`. There, a table's rows lie between a line that starts `COPY`, with the table's name, and the next line that is just `\.`.

      Print only the rows of the table `orders`, in order, without those two lines.
    setup: |
      for table in $(by 'customers orders orders_old stock' 'orders_old stock orders customers' 'orders customers stock orders_old'); do
        echo "-- Data for $table"; echo "COPY $table (id, ref, amount) FROM stdin;"
        roll rows 2 5
        for ((i = 1; i <= rows; i++)); do roll n 100 999; printf '%d\t%s-%d\t%d.50\n' $i ${table:0:1} $n $((n / 9)); done
        printf '%s\n' '\.' ''
      done > shop.sql
    check: {output: ordered}
    hints:
      - '`sed -n ''/FROM/,/TO/p''` prints a range of lines, with both its ends.'
      - Start at `^COPY orders ` with the space, as another table's name begins the same way. The end is `^\\\.`, with both characters escaped.
      - Pipe the range into `sed '1d;$d'` to drop its first and last lines.
    solution: sed -n '/^COPY orders /,/^\\\./p' shop.sql | sed '1d;$d'
    steps:
      - code: /^COPY orders /,/^\\\./p
        says: Prints from this table's COPY line to the next end marker.
      - code: sed '1d;$d'
        says: Deletes the first and last of those lines.
    alternative: awk '$0 == "\\." {inside = 0} inside; $1 == "COPY" && $2 == "orders" {inside = 1}' shop.sql
    wrong:
      - answer: sed -n '/^COPY orders/,/^\\\./p' shop.sql | sed '1d;$d'
        why: Without the space, orders_old matches too.
      - answer: sed -n '/^COPY orders /,/^\\\./p' shop.sql
        why: The COPY line and the end marker are still there.
    commands: [sed, awk, pg_dump]

  - title: Death by a thousand queries
    task: |
      The slowest query is not always the one that costs most. Each line of `queries.log` has a time in whole milliseconds, a tab and a query. Two queries have the same shape if they are equal once every run of digits is replaced by one `?`.

      Print the shape with the greatest total time, as one line: the total, a space and the shape. There is no tie.
    setup: |
      {
        printf '%s\t%s\n' 900 'SELECT sum(total) FROM orders WHERE year = 2026'
        for ((i = 0; i < 9; i++)); do
          roll id 1 1200; roll ms 120 190; roll qty 1 30
          printf '%s\t%s\n' $ms "SELECT * FROM $(by reviews photos prices) WHERE item = $id LIMIT $qty" 2 "SELECT name FROM users WHERE id = $id" 3 "SELECT name FROM users WHERE id = $qty"
          if ((i % 4 == 0)); then printf '%s\t%s\n' $((ms + 90)) "UPDATE stock SET qty = $qty WHERE item = $id"; fi
        done
      } > queries.log
    check: {output: ordered}
    hints:
      - Turn each query into its shape, and keep a total for each shape. Take care not to change the time.
      - With `awk -F'\t'`, `gsub(/[0-9]+/, "?", $2)` changes only the query.
      - Add `$1` to `total[$2]`, print all the totals in `END`, and keep the largest with `sort -rn | head -1`.
    solution: |
      awk -F'\t' '{gsub(/[0-9]+/, "?", $2); total[$2] += $1} END {for (q in total) print total[q], q}' queries.log |
        sort -rn | head -1
    steps:
      - code: gsub(/[0-9]+/, "?", $2)
        says: Replaces each number in the query, and leaves the time alone.
      - code: total[$2] += $1
        says: Adds the time to that shape's total.
      - code: sort -rn | head -1
        says: Keeps the largest total.
    alternative: |
      paste <(cut -f1 queries.log) <(cut -f2 queries.log | sed -E 's/[0-9]+/?/g') |
        jq -Rrn '[inputs | split("\t")] | group_by(.[1]) | map([(map(.[0] | tonumber) | add), .[0][1]]) | max | "\(.[0]) \(.[1])"'
    wrong:
      - answer: sort -rn queries.log | head -1
        why: That is the slowest single query, which ran only once.
      - answer: cut -f2 queries.log | sed -E 's/[0-9]+/?/g' | sort | uniq -c | sort -rn | head -1
        why: The most frequent shape is a very quick one.
    commands: [awk, sort, sed]
