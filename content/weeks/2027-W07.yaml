theme: First steps in JSON
blurb: Programs talk in JSON, and jq lets you join in. Read one value, filter a list and add up some orders.
scenarios:
  - title: Which version is this?
    task: |
      A release script needs the app's version number. It is in `package.json`, under the key `version` at the top level.

      Print only that version, without quotation marks.
    setup: |
      put package.json <<EOF
      {
        "name": "tide-tables",$(by '' $'\n  "license": "MIT",' '')
        "engine": { "name": "node", "version": "22.4.0" },
        "version": "$(by 2.7.1 3.0.4 0.19.2)",
        "private": true
      }
      EOF
    check: {output: ordered}
    hints:
      - '`jq` reads JSON. Try `jq . package.json` to see it all.'
      - A dot and a key's name, such as `.name`, picks that key's value.
      - The option `-r` prints a string raw, without its quotation marks.
    solution: jq -r .version package.json
    steps:
      - code: jq -r
        says: Prints strings without quotation marks.
      - code: .version
        says: Picks the key at the top level, not the one inside "engine".
    alternative: grep '^  "version"' package.json | cut -d'"' -f4
    wrong:
      - answer: jq .version package.json
        why: Without -r, the quotation marks stay.
      - answer: grep version package.json
        why: That prints two whole lines, one of them about the engine.
    commands: [jq]

  - title: Bikes ready to ride
    task: |
      The hire scheme publishes its fleet in `bikes.json`, an array with one object for each bike. A rider wants one that will last the trip.

      Print the `id` of every bike whose `reserved` is false and whose `battery` is 50 or more. One id a line, without quotation marks, in any order.
    setup: |
      for row in 82:false 50:false 95:true 9:false 100:false $(by 49 71 33):false 20:true; do
        roll id 100 999; pick dock Station Library Park
        echo "{\"id\":\"B$id\",\"dock\":\"$dock\",\"battery\":${row%:*},\"reserved\":${row#*:}}"
      done | jq -s . > bikes.json
    check: {output: unordered}
    hints:
      - In jq, `.[]` hands on each item of an array, and `|` passes it to the next step.
      - '`select(TEST)` lets an item through only when the test is true. Join two tests with `and`.'
      - The test is `.reserved == false and .battery >= 50`. Follow it with `| .id`, and use `-r`.
    solution: jq -r '.[] | select(.reserved == false and .battery >= 50) | .id' bikes.json
    steps:
      - code: .[]
        says: Takes the bikes one at a time.
      - code: select(.reserved == false and .battery >= 50)
        says: Keeps those that pass both tests.
      - code: '| .id'
        says: Picks the id of each.
    alternative: jq -r '.[] | "\(.id) \(.reserved) \(.battery)"' bikes.json | awk '$2 == "false" && $3 >= 50 {print $1}'
    wrong:
      - answer: jq -r '.[] | select(.battery >= 50) | .id' bikes.json
        why: One well-charged bike is already reserved.
      - answer: jq -r '.[] | select(.reserved == false and .battery > 50) | .id' bikes.json
        why: A battery of exactly 50 counts too.
    commands: [jq]

  - title: What each table owes
    task: |
      The restaurant's tills write `orders.json`, an array of orders. Each has a `table` number and a list of `items`, and each item has a `qty` and a `price` for one, in pence. A table may order several times.

      For each table, print its number, a space and the total that it owes in pence. One line a table, in any order.
    setup: |
      for table in 4 $(by 7 2 9) 4 12 $(by 7 12 9) 4; do
        roll a 2 4; roll b 1 3; pick main pie:1250 curry:1400 risotto:1325; pick side chips:350 salad:425
        echo "{\"table\":$table,\"items\":[{\"dish\":\"${main%:*}\",\"qty\":$a,\"price\":${main#*:}},{\"dish\":\"${side%:*}\",\"qty\":$b,\"price\":${side#*:}}]}"
      done | jq -s . > orders.json
    check: {output: unordered}
    hints:
      - Gather each table's orders first, then add up all the items in each group.
      - '`group_by(.table)[]` gives one array of orders for each table. Its number is `.[0].table`.'
      - Within a group, `[.[].items[] | .qty * .price] | add` is the total. `"\(A) \(B)"` puts two values on one line.
    solution: jq -r 'group_by(.table)[] | "\(.[0].table) \([.[].items[] | .qty * .price] | add)"' orders.json
    steps:
      - code: group_by(.table)[]
        says: Makes one array of orders for each table.
      - code: .[0].table
        says: Reads the table's number from its first order.
      - code: '[.[].items[] | .qty * .price] | add'
        says: Works out the cost of every item in the group, and adds them up.
    alternative: jq -r '.[] | .table as $t | .items[] | [$t, .qty, .price] | @tsv' orders.json | awk '{sum[$1] += $2 * $3} END {for (t in sum) print t, sum[t]}'
    wrong:
      - answer: jq -r '.[] | "\(.table) \([.items[] | .qty * .price] | add)"' orders.json
        why: That prints a line for each order, not for each table.
      - answer: jq -r 'group_by(.table)[] | "\(.[0].table) \([.[].items[].price] | add)"' orders.json
        why: The quantities are ignored.
    commands: [jq, awk]
