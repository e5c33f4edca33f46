theme: The tables in /etc
blurb: Hosts, accounts and groups all live in plain tables. You have copies from another server to look through.
scenarios:
  - title: Just the settings, please
    task: |
      The file `login.defs`, copied from a server, is nearly all explanation. You only want to see the settings that are in force.

      Print the lines of `login.defs` that are not empty and do not start with `#`, whole and in order.
    setup: |
      put login.defs '#' "# Settings for the login programs$(by '' $'\n# on the mail server' '')" '#' '' 'MAIL_DIR /var/mail' '' '# How long a password may be used' "PASS_MAX_DAYS $(by 90 365 180)" '#PASS_MIN_LEN 8' '' '# The first id for ordinary accounts' "UID_MIN $(by 1000 500 2000)" '' 'UMASK 027 # tightened after the audit' '' '# End of file'
    check: {output: ordered}
    hints:
      - '`grep -v` prints the lines that do not match a pattern.'
      - '`^#` matches a line that starts with a hash, and `^$` matches an empty line.'
      - Pipe one `grep -v` into another, or give one grep both patterns, each after `-e`.
    solution: grep -v -e '^#' -e '^$' login.defs
    steps:
      - code: grep -v
        says: Prints the lines that match none of the patterns.
      - code: -e '^#' -e '^$'
        says: 'The two patterns: a hash at the start, and an empty line.'
    alternative: sed -n '/^[^#]/p' login.defs
    wrong:
      - answer: grep -v '#' login.defs
        why: A setting with a comment after it is lost as well.
      - answer: grep '^#' login.defs
        why: Without -v you get only the comments.
    commands: [grep, sed]

  - title: Two accounts, one number
    task: |
      Linux knows accounts by number, so two names with the same user id can read each other's files. In the copied file `passwd`, the fields are separated by colons: the name is the first and the user id is the third.

      Print the name of every account whose user id is also used by another account. Include all the names that share it, one a line, in any order.
    setup: |
      put passwd root:x:0:0:root:/root:/bin/bash daemon:x:1:1::/usr/sbin:/usr/sbin/nologin www-data:x:33:33::/var/www:/usr/sbin/nologin alice:x:1000:100::/home/alice:/bin/bash bob:x:1001:100::/home/bob:/bin/bash "$(by toor support helper):x:0:0::/root:/bin/sh" learner:x:1002:100::/home/learner:/bin/bash "$(by deploy builder kiosk):x:$(by 1001 1000 33):100::/srv:/bin/sh"
    check: {output: unordered}
    hints:
      - You cannot know that an id is shared until you have seen the whole file, so read it twice.
      - Name the file twice after awk. `NR == FNR` is true only during the first reading.
      - First count with `n[$3]++` and say `next`. On the second reading, print `$1` where `n[$3] > 1`.
    solution: |
      awk -F: 'NR == FNR {n[$3]++; next} n[$3] > 1 {print $1}' passwd passwd
    steps:
      - code: NR == FNR {n[$3]++; next}
        says: On the first reading, counts the accounts with each id.
      - code: n[$3] > 1 {print $1}
        says: On the second, prints the names whose id is shared.
    alternative: 'for id in $(cut -d: -f3 passwd | sort | uniq -d); do grep "^[^:]*:[^:]*:$id:" passwd | cut -d: -f1; done'
    wrong:
      - answer: 'cut -d: -f3 passwd | sort | uniq -d'
        why: Those are the shared ids, not the names.
      - answer: |
          awk -F: 'seen[$3]++ {print $1}' passwd
        why: The first account with each id is left out.
    commands: [awk, uniq, cut]

  - title: Every group of one account
    task: |
      An account is under review, and its name is in `account.txt`. You have copies of that server's tables. In `passwd`, field 4 is the id of the account's main group. In `group`, each line is `name:x:id:members`, with commas between the members.

      Print the names of all the account's groups: its main group, and each group that lists it as a member. Print each once, one a line, in any order.
    setup: |
      put account.txt $(by bob alice backup)
      put passwd root:x:0:0::/root:/bin/bash bob-ci:x:990:990::/srv/ci:/bin/sh backup:x:34:34::/var/backups:/bin/sh alice:x:1000:100::/home/alice:/bin/bash bob:x:1001:50::/home/bob:/bin/bash
      put group root:x:0: adm:x:4:alice,bob sudo:x:27:alice backup:x:34: staff:x:50:alice users:x:100: docker:x:500:bob-ci builds:x:990: developers:x:1001:bob-ci,bob,alice tape:x:26:backup printing:x:7:bob
    check: {output: unordered}
    hints:
      - There are two ways to be in a group. Start by looking up the main group's id in `passwd`.
      - Pass shell values into awk with `-v`. A line of `group` is wanted if `$3` equals the id, or if the name is in `$4`.
      - 'To match a whole name, put commas around both sides: `index("," $4 ",", "," user ",")`.'
    solution: |
      user=$(cat account.txt)
      gid=$(grep "^$user:" passwd | cut -d: -f4)
      awk -F: -v user="$user" -v gid="$gid" '$3 == gid || index("," $4 ",", "," user ",") {print $1}' group
    steps:
      - code: 'grep "^$user:" passwd | cut -d: -f4'
        says: Finds the id of the account's main group.
      - code: $3 == gid
        says: Picks the main group, which does not list the account as a member.
      - code: index("," $4 ",", "," user ",")
        says: Picks the groups that list this very name, not a longer one.
    alternative: |
      u=$(< account.txt)
      g=$(awk -F: -v u="$u" '$1 == u {print $4}' passwd)
      grep -E ":x:$g:|[:,]$u(,|\$)" group | cut -d: -f1
    wrong:
      - answer: 'grep -w "$(cat account.txt)" group | cut -d: -f1'
        why: The main group is missed, and bob-ci counts as a match for bob.
      - answer: 'grep -E "[:,]$(cat account.txt)(,|\$)" group | cut -d: -f1'
        why: The members are right, but the main group is only named in passwd.
    commands: [awk, grep, groups]
