theme: The mail must get through
blurb: Read a mail server's log and a message's headers to see what arrived, what did not and who sent it.
scenarios:
  - title: Everything that was not sent
    task: |
      Most of last night's newsletter went out, and those lines are hiding the problems. Each line of `delivery.log` is one message, and the good ones contain `status=sent`.

      Print every line that does not contain `status=sent`, whole and in the order of the log.
    setup: |
      n=10
      for row in reader:sent $(by '' help:sent jobs:bounced) $(by shop club desk):bounced info:sent consent:deferred news:sent $(by sales admin team):expired post:sent; do
        n=$((n + 2)); echo "Jun  7 01:$n:00 to=<${row%:*}@example.org> status=${row#*:}"
      done > delivery.log
    check: {output: ordered}
    hints:
      - There are several kinds of failure, so it is easier to say what you do not want.
      - One of `grep`'s options turns the search around, and prints the lines that do not match.
      - The option is `-v`. Use the whole of `status=sent` as the pattern.
    solution: grep -v status=sent delivery.log
    steps:
      - code: grep -v
        says: Prints the lines that do not match.
      - code: status=sent
        says: The text that marks a good delivery.
    alternative: sed '/status=sent/d' delivery.log
    wrong:
      - answer: grep bounced delivery.log
        why: Messages can also be deferred or expired.
      - answer: grep -v sent delivery.log
        why: The address consent@ contains "sent", so its failure is hidden.
    commands: [grep]

  - title: Subjects, and only the real ones
    task: |
      The folder `inbox` holds messages as `.eml` files. Each has its headers, then an empty line, then the body. Every message has one `Subject: ` header, but a body may quote another message's headers.

      Print each message's own subject, without the `Subject: ` label, one a line, in any order.
    setup: |
      put inbox/1.eml 'From: alice@example.com' "Subject: $(by 'Boiler service' 'Fire drill' 'Lift repair') on Friday" '' 'Please be in by nine.'
      put inbox/2.eml "Subject: Fwd: $(by parking keys bins)" 'From: bob@example.com' '' 'See below.' '' 'From: office@example.com' 'Subject: A notice for all tenants'
      put inbox/3.eml 'From: shop@example.org' 'To: learner@example.com' "Subject: Order $(by 4471 1280 9035): on its way" '' 'Your parcel has left us.'
    check: {output: unordered}
    hints:
      - The real subject is the first line in each file that starts with the label.
      - '`grep -m1` stops at the first match in each file, and `-h` leaves out the file''s name.'
      - 'Subjects may hold colons, so remove only the label: `sed ''s/^Subject: //''`.'
    solution: |
      grep -h -m1 '^Subject: ' inbox/*.eml | sed 's/^Subject: //'
    steps:
      - code: 'grep -h -m1 ''^Subject: '''
        says: Prints the first subject line of each file, without the file's name.
      - code: 'sed ''s/^Subject: //'''
        says: Removes the label.
    alternative: |
      for f in inbox/*.eml; do sed -n '/^$/q; s/^Subject: //p' "$f"; done
    wrong:
      - answer: |
          sed -n 's/^Subject: //p' inbox/*.eml
        why: The subject quoted in a body is printed too.
      - answer: |
          grep -h -m1 '^Subject: ' inbox/*.eml | cut -d: -f2
        why: A subject with a colon of its own is cut short.
    commands: [grep, sed]

  - title: Whose messages bounced?
    task: |
      The mail server logs a message's sender and its fate on separate lines of `mail.log`, tied together by the queue id in field 6. The `from=<...>` line always comes first, but other messages' lines may lie between.

      For each line with `status=bounced`, print the sender's address, a space and the recipient's address, without angle brackets. Keep the order of the log.
    setup: |
      n=10; roll q 100 899
      log() { n=$((n + 1)); echo "Jun  9 10:02:$n mx postfix/$1[412]: $2: $3"; }
      from() { log qmgr $1 "from=<$2@example.com>, size=2048"; }
      to() { log smtp $1 "to=<$2@example.org>, status=$3"; }
      {
        from A${q}F $(by alice billing bob); from B${q}C news; to B${q}C reader sent
        to A${q}F $(by acounts ofice slaes) bounced; from C${q}D $(by bob alice alerts); to B${q}C gone bounced
        to C${q}D team $(by sent bounced deferred); from D${q}E shop; to C${q}D former bounced; to D${q}E buyer deferred
      } > mail.log
    check: {output: ordered}
    hints:
      - Remember each sender under its queue id, and look it up when a bounce comes.
      - With `awk -F'[<>]'` the address is `$2`. Or stay with spaces, and strip `$7` down to the address with `gsub`.
      - On a `from=` line, store `sender[$6]`. On a bounced line, print `sender[$6]` and that line's own address.
    solution: |
      awk '{address = $7; gsub(/.*<|>.*/, "", address)}
        / from=/ {sender[$6] = address}
        /status=bounced/ {print sender[$6], address}' mail.log
    steps:
      - code: gsub(/.*<|>.*/, "", address)
        says: Leaves only what was between the angle brackets.
      - code: sender[$6] = address
        says: Files the sender under the queue id.
      - code: print sender[$6], address
        says: Looks the sender up again for each bounce.
    alternative: |
      grep status=bounced mail.log | while read -r _ _ _ _ _ id to _; do
        echo "$(grep "$id from=" mail.log | tr '<>' '||' | cut -d'|' -f2) $(echo "$to" | tr '<>' '||' | cut -d'|' -f2)"
      done
    wrong:
      - answer: awk -F'[<>]' '/ from=/ {sender = $2} /status=bounced/ {print sender, $2}' mail.log
        why: The latest sender is often another message's.
      - answer: awk -F'[<>]' '/status=bounced/ {print $2}' mail.log
        why: That gives the recipients, but not who wrote to them.
    commands: [awk, grep]
