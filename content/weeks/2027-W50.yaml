theme: Safe to share
blurb: Before a file leaves the building, take out the secrets and keep what makes it useful.
scenarios:
  - title: The names, but not the values
    task: |
      A support engineer asks which settings you use. `secrets.env` has one `NAME=value` on each line, and the values must not leave your machine.

      Print only the names, without the equals sign, one a line, in the order of the file.
    setup: |
      put secrets.env DB_USER=shop DB_PASSWORD=not-a-real-one "$(by MAIL MAPS SMS)_KEY=ZXhhbXBsZQ==" 'DB_OPTIONS=sslmode=require' "$(by SESSION COOKIE SIGNING)_SECRET=three blind mice"
    check: {output: ordered}
    hints:
      - Think of each line as columns with `=` between them.
      - '`cut` keeps chosen columns. `-d` sets the separator, and `-f` picks the column.'
      - The separator is `-d=`, and you want column 1.
    solution: cut -d= -f1 secrets.env
    steps:
      - code: cut -d=
        says: Splits each line at its equals signs.
      - code: -f1
        says: Keeps what comes before the first one.
    alternative: sed 's/=.*//' secrets.env
    wrong:
      - answer: cut -d= -f2 secrets.env
        why: Those are the values, the very part that had to stay private.
      - answer: sed 's/=[^=]*$//' secrets.env
        why: That cuts at the last equals sign, so a value that holds one leaks out.
    commands: [cut, sed]

  - title: All but the last four digits
    task: |
      Card numbers have leaked into `payments.log`. A card number is a run of exactly 16 digits, and a line may hold more than one. Shorter and longer runs of digits are references, and must stay as they are.

      Print the whole log with the first 12 digits of each card number replaced by 12 stars, like `************4242`. Do not change the file.
    setup: |
      roll a 1000 9999; roll b 1000 9999; roll c 1000 9999
      put payments.log "10:02 paid order 5512 with 400000000000$a" "10:05 card 555500000000$b declined, tried 411100000000$c instead" "10:09 parcel 00340434161094$a$b dispatched" "10:14 refund ref 202712130$c to card=400000000000$b."
    check: {output: ordered}
    hints:
      - Match the 16 digits in two parts, and put only the second part back.
      - With `sed -E`, `[0-9]{12}([0-9]{4})` saves the last four digits as `\1`.
      - Put `\b` at both ends so that longer runs do not match, and add `g`.
    solution: sed -E 's/\b[0-9]{12}([0-9]{4})\b/************\1/g' payments.log
    steps:
      - code: \b[0-9]{12}([0-9]{4})\b
        says: Matches exactly 16 digits, and saves the last four.
      - code: '************\1'
        says: Writes the stars, then the saved digits.
    alternative: |
      awk '{out = ""
        while (match($0, /[0-9]+/)) {
          run = substr($0, RSTART, RLENGTH)
          out = out substr($0, 1, RSTART - 1) (RLENGTH == 16 ? "************" substr(run, 13) : run)
          $0 = substr($0, RSTART + RLENGTH)
        }
        print out $0}' payments.log
    wrong:
      - answer: sed -E 's/[0-9]{12}([0-9]{4})/************\1/g' payments.log
        why: The long parcel number is masked too.
      - answer: sed -E 's/\b[0-9]{12}([0-9]{4})\b/************\1/' payments.log
        why: Without g, a second card on a line is left in full.
    commands: [sed]

  - title: Strangers, but the same strangers
    task: |
      A researcher may study `visits.log` if nobody can be recognised, but needs to tell visitors apart. Each line is a time, an email address and an action, with single spaces between. Addresses that differ only in case are the same person.

      Print the log with each address replaced by `user1`, `user2` and so on, numbered in order of first appearance. The same person always gets the same label. Do not change the file.
    setup: |
      n=10
      for who in $(by 'shop alice Shop bob alice desk ALICE bob' 'bob bob news Bob alice desk news alice' 'desk alice bob Alice club club DESK bob'); do
        n=$((n + 5)); pick did 'signed in' 'opened the map' 'renewed a book' 'signed out'
        echo "14:$n $who@example.com $did"
      done > visits.log
    check: {output: ordered}
    hints:
      - Keep a table from address to number, and add to it when you meet a new address.
      - In awk, use `tolower($2)` as the key. `!(key in id)` is true the first time, and `id[key] = ++n` gives the next number.
      - Assign `"user" id[key]` to `$2`, then print the line.
    solution: awk '{key = tolower($2); if (!(key in id)) id[key] = ++n; $2 = "user" id[key]; print}' visits.log
    steps:
      - code: key = tolower($2)
        says: Makes every spelling of an address the same.
      - code: if (!(key in id)) id[key] = ++n
        says: Gives a new person the next number.
      - code: $2 = "user" id[key]
        says: Puts the label in place of the address.
    alternative: |
      declare -A id; n=0
      while read -r time who rest; do
        who=${who,,}
        if [ -z "${id[$who]}" ]; then n=$((n + 1)); id[$who]=$n; fi
        echo "$time user${id[$who]} $rest"
      done < visits.log
    wrong:
      - answer: awk '{$2 = "user" NR; print}' visits.log
        why: Every line gets a new label, so returning visitors cannot be followed.
      - answer: awk '{if (!($2 in id)) id[$2] = ++n; $2 = "user" id[$2]; print}' visits.log
        why: A capital letter makes one person into two.
    commands: [awk]
