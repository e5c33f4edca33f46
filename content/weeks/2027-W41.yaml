theme: Spot the difference
blurb: Two versions of nearly the same thing. Find what changed, and ignore what only looks different.
scenarios:
  - title: Send the change as a patch
    task: |
      You have corrected the club's rules. The original is `rules.txt` and your version is `rules-new.txt`. The secretary wants to see only the changes, in the usual form for a patch.

      Save a unified diff, from the original to your version, as `changes.patch`. Keep the usual three lines of context, and leave both files as they are.
    setup: |
      put rules.txt '1. Be kind.' '2. Wipe your boots.' "3. Fees are due in $(by March June May)." '4. No dogs on the green.' '5. The last one out locks up.'
      sed "s/No dogs/$(by 'Dogs on leads' 'No bicycles' 'No picnics')/" rules.txt > rules-new.txt
    check:
      free: [changes.patch]
      inspect:
        run: sed -E '/^diff /d; s/^(---|\+\+\+) .*/\1/' changes.patch
        shows: the changes in the patch
    hints:
      - '`diff` compares two files. Name the old one first.'
      - The option `-u` chooses the unified form, with `-` and `+` before the changed lines.
      - Send the output to the file with `> changes.patch`.
    solution: diff -u rules.txt rules-new.txt > changes.patch
    steps:
      - code: diff -u rules.txt rules-new.txt
        says: Describes how to turn the first file into the second.
      - code: '> changes.patch'
        says: Saves that description.
    alternative: diff --unified=3 rules.txt - < rules-new.txt | tee changes.patch
    wrong:
      - answer: diff -u rules-new.txt rules.txt > changes.patch
        why: With the files swapped, the patch undoes your correction.
      - answer: diff rules.txt rules-new.txt > changes.patch
        why: Without -u, diff uses an older form with no context.
    commands: [diff, patch]

  - title: Which prices went up?
    task: |
      The wholesaler has sent a new price list, in a different order and with no word about what changed. `old.txt` and `new.txt` each have lines of a one-word item and its price.

      For each item that is in both lists and now costs more, print the item, the old price and the new price, with spaces between. Write the prices as they are in the files. Any order will do.
    setup: |
      put old.txt 'flour 9.50' 'butter 24.00' 'sugar 12.75' 'yeast 3.10' 'raisins 18.40' 'salt 2.20'
      put new.txt "yeast $(by 3.10 3.45 2.90)" 'cocoa 31.00' "sugar $(by 9.90 12.75 13.05)" "flour 10.$(by 25 60 15)" "butter 2$(by 6 5 3).50" 'salt 2.20'
    check: {output: unordered}
    hints:
      - Put each item's two prices on one line, then compare them as numbers.
      - '`join` pairs lines by their first word and drops those with no partner. Both inputs must be sorted.'
      - Join `<(sort old.txt)` with `<(sort new.txt)`, then let awk keep the lines where `$3 > $2`.
    solution: join <(sort old.txt) <(sort new.txt) | awk '$3 > $2'
    steps:
      - code: join <(sort old.txt) <(sort new.txt)
        says: Prints each shared item with its old and new price.
      - code: awk '$3 > $2'
        says: Keeps the lines where the new price is higher.
    alternative: awk 'NR == FNR {was[$1] = $2; next} $1 in was && $2 > was[$1] {print $1, was[$1], $2}' old.txt new.txt
    wrong:
      - answer: join <(sort old.txt) <(sort new.txt) | awk '$3 != $2'
        why: That includes prices that fell.
      - answer: awk 'NR == FNR {was[$1] = $2; next} $2 > was[$1] {print $1, was[$1], $2}' old.txt new.txt
        why: A new item has no old price, and looks like a rise.
    commands: [join, awk]

  - title: Missing in translation
    task: |
      The app's English text is in `en.json` and the Welsh is in `cy.json`. Both are objects nested to any depth, with strings at the ends. The Welsh has fallen behind, and its keys are in another order.

      Print the path of every string that is in `en.json` but has no entry at the same path in `cy.json`. Join the keys with dots, like `menu.file.open`. One path a line, in any order.
    setup: |
      jq . > en.json <<EOF
      {"title": "Library", "menu": {"open": "Open", "close": "Close", "$(by help about search)": "More"},
       "loan": {"close": "Close", "errors": {"late": "Overdue", "$(by lost held limit)": "Ask at the desk"}},
       "$(by account events rooms)": {"title": "Welcome"}}
      EOF
      jq . > cy.json <<EOF
      {"loan": {"errors": {"late": "Hwyr"}}, "menu": {"close": "Cau", "print": "Argraffu", "open": "Agor"}, "title": "Llyfrgell"}
      EOF
    check: {output: unordered}
    hints:
      - Flatten each file into a list of paths. Then it is only a comparison of two lists.
      - In jq, `paths(strings)` gives the path to each string as an array of keys, and `join(".")` makes it one word.
      - Sort both lists, and use `comm -23` to keep the paths that only the English has.
    solution: |
      list() { jq -r 'paths(strings) | join(".")' "$1" | sort; }
      comm -23 <(list en.json) <(list cy.json)
    steps:
      - code: paths(strings) | join(".")
        says: Prints the dotted path of every string, however deep.
      - code: comm -23 <(list en.json) <(list cy.json)
        says: Keeps the paths that are only in the first list.
    alternative: jq -rs '([.[0] | paths(scalars)] - [.[1] | paths(scalars)])[] | join(".")' en.json cy.json
    wrong:
      - answer: comm -23 <(jq -r 'keys[]' en.json) <(jq -r 'keys[]' cy.json)
        why: keys looks only at the top level.
      - answer: comm -23 <(jq -r 'paths | join(".")' en.json | sort) <(jq -r 'paths | join(".")' cy.json | sort)
        why: Plain paths lists the objects as well as the strings inside them.
    commands: [jq, comm]
