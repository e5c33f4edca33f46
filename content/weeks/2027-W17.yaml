theme: Patterns that fit
blurb: Regular expressions, from a crossword clue to an address that only looks right.
scenarios:
  - title: Seven across
    task: |
      The crossword is nearly done. Seven across has five letters: it starts with `c`, its third letter is `a`, and it ends with `e`.

      Print every word in `words.txt` that fits, one a line, in any order. The file has one lower-case word a line.
    setup: |
      printf '%s\n' $(by '' brake 'blade brave') cable chase $(by crane crate craze) chased purchase cake $(by cease chafe crave) change clear grape close $(by crate crane cease) create scale | sort > words.txt
    check: {output: unordered}
    hints:
      - In a `grep` pattern, a dot stands for any one character.
      - '`c.a.e` also matches inside longer words. You want it to match the whole line.'
      - Put `^` before the pattern and `$` after it, all in single quotes. The option `-x` does the same.
    solution: grep '^c.a.e$' words.txt
    steps:
      - code: c.a.e
        says: The known letters, with a dot for each blank square.
      - code: '''^c.a.e$'''
        says: The ^ and $ tie the pattern to the start and end of the line.
    alternative: awk 'length == 5 && substr($0, 1, 1) == "c" && substr($0, 3, 1) == "a" && substr($0, 5) == "e"' words.txt
    accepted:
      - grep -x c.a.e words.txt
    wrong:
      - answer: grep 'c.a.e' words.txt
        why: Longer words such as "purchase" contain the pattern too.
      - answer: grep '^c.*a.*e$' words.txt
        why: A dot and a star match any number of letters, so the length is not checked.
    commands: [grep]

  - title: Ticket numbers in the chat
    task: |
      The support team's chat is saved in `chat.txt`, and you want the tickets that were discussed. A ticket number is `HELP-`, in capitals, followed by one or more digits. A line may mention several.

      Print each different ticket number once, such as `HELP-204`, one a line, in any order.
    setup: |
      roll a 100 999; roll b 10 99; roll c 1000 4000; roll d 1 9
      put chat.txt "09:02 alice: who has HELP-$a?" "09:04 bob: me. Same cause as HELP-$b, and maybe HELP-$c." '09:10 alice: ask the HELP-desk to ring them back' "09:31 bob: closed (HELP-$a), see the notes" '09:40 alice: lunch at 12?' "09:55 bob: HELP-$d is back again"
    check: {output: unordered}
    hints:
      - You want the matching parts of the lines, not the lines.
      - '`grep -o` prints each match on a line of its own. With `-E`, `[0-9]+` means one or more digits.'
      - Search for `HELP-[0-9]+`, and drop the repeats with `sort -u`.
    solution: grep -oE 'HELP-[0-9]+' chat.txt | sort -u
    steps:
      - code: grep -oE
        says: Prints only what matches, using extended patterns.
      - code: HELP-[0-9]+
        says: The prefix and at least one digit.
      - code: sort -u
        says: Keeps one of each.
    alternative: tr -c 'A-Z0-9-' '\n' < chat.txt | grep '^HELP-[0-9]' | awk '!seen[$0]++'
    wrong:
      - answer: grep -o 'HELP-[0-9]*' chat.txt | sort -u
        why: A star allows no digits at all, so "HELP-desk" gives a match.
      - answer: grep -oE 'HELP-[0-9]+' chat.txt
        why: A ticket that is mentioned twice is printed twice.
    commands: [grep, sort]

  - title: Addresses that only look right
    task: |
      The firewall refuses to load `allow.txt`, because some lines are not real IPv4 addresses. A good line is exactly four whole numbers from 0 to 255, with single dots between them and nothing else. No number here has a leading zero.

      Print the bad lines, unchanged, in the order of the file.
    setup: |
      roll a 2 99; roll b 256 299; roll c 100 199
      put allow.txt 192.0.2.$a $(by '' 10.4.$a.1 "10.$a 10.0.0.$a") 192.0.2.$b 198.51.100.255 203.0.$c 10.0.0.0 192.168.$(by 300 999 410).1 192.0.2.$c.7 203.0.113.$c 198.51..$a 10.1.2.${a}x $(by 1192 256 700).0.2.4 192,0.2.$a 172.16.249.$a
    check: {output: ordered}
    hints:
      - 'Check two things: the shape of the line, and the size of each number.'
      - In awk with `-F.`, the numbers are `$1` to `$4`. The shape is `/^[0-9]+(\.[0-9]+){3}$/`.
      - Print a line if it does not have that shape, with `!` before the pattern, or if any of the four fields is above 255. Join the tests with `||`.
    solution: awk -F. '!/^[0-9]+(\.[0-9]+){3}$/ || $1 > 255 || $2 > 255 || $3 > 255 || $4 > 255' allow.txt
    steps:
      - code: '!/^[0-9]+(\.[0-9]+){3}$/'
        says: True when the line is not four groups of digits with dots between them.
      - code: $1 > 255 || $2 > 255 || $3 > 255 || $4 > 255
        says: True when a number is too large. With no action given, awk prints the line.
    alternative: |
      n='(25[0-5]|2[0-4][0-9]|1?[0-9]?[0-9])'
      grep -vxE "$n(\.$n){3}" allow.txt
    wrong:
      - answer: grep -vxE '[0-9]{1,3}(\.[0-9]{1,3}){3}' allow.txt
        why: Three digits can still be more than 255.
      - answer: awk -F. 'NF != 4 || $4 > 255' allow.txt
        why: Only the last number is checked, and an empty one slips through.
    commands: [awk, grep]
