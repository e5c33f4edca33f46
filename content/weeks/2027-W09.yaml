theme: Knocking at the door
blurb: The sign-in log of a public server is never quiet. Count the failures and find the one that matters.
scenarios:
  - title: How many wrong passwords?
    task: |
      Your new server has been on the internet for one night, and strangers are already guessing passwords. Each wrong guess left a line in `auth.log` that contains `Failed password`.

      Print how many lines contain `Failed password`. Print only the number.
    setup: |
      for ((i = 10; i < $(by 37 29 44); i++)); do
        roll host 2 250; pick user root alice bob
        case $((i % 7)) in
          0) says="Accepted password for alice from 192.0.2.8" ;;
          3) says="error: Failed to read banner from 203.0.113.$host" ;;
          *) says="Failed password for $user from 203.0.113.$host" ;;
        esac
        echo "Mar  1 03:$i:12 web1 sshd[8$i]: $says"
      done > auth.log
    check: {output: ordered}
    hints:
      - '`grep` finds the lines. A phrase with a space in it needs quotation marks.'
      - One of grep's options counts the matching lines instead of printing them.
      - That option is `-c`. Follow it with the quoted phrase and the file's name.
    solution: grep -c 'Failed password' auth.log
    steps:
      - code: grep -c
        says: Prints the number of matching lines.
      - code: '''Failed password'''
        says: The quotes make the two words one pattern.
    alternative: grep 'Failed password' auth.log | wc -l
    wrong:
      - answer: grep -c Failed auth.log
        why: Other things fail too, such as reading a banner.
      - answer: grep -c password auth.log
        why: That counts the accepted passwords as well.
    commands: [grep, wc]

  - title: What did bob run with sudo?
    task: |
      Something on the server changed overnight, and `bob` cannot remember what he typed. In `auth.log`, each sudo line names the account that ran it straight after `sudo:`, and ends with `COMMAND=` and the command.

      Print each command that `bob` ran through sudo, with its arguments, one a line, in the order of the log. Print only what follows `COMMAND=`.
    setup: |
      ran() { n=$((n + 4)); echo "Mar  2 22:$n:40 web1 sudo: $1 : TTY=pts/0 ; PWD=/home/$1 ; USER=$2 ; COMMAND=$3"; }
      n=10
      {
        ran alice root '/usr/bin/apt update'
        if ((V)); then ran $(by - bob alice) root '/usr/bin/apt upgrade'; fi
        echo 'Mar  2 22:15:02 web1 sshd[911]: Accepted publickey for bob from 192.0.2.14'
        ran bob root "/usr/bin/systemctl stop $(by nginx postfix cron)"
        ran alice bob '/usr/bin/crontab -l'
        ran bob root "/usr/sbin/sysctl vm.swappiness=$(by 90 5 60)"
        ran alice root '/usr/bin/passwd bob'
        ran bob www-data "/usr/bin/rm /srv/www/$(by index about prices).html"
      } > auth.log
    check: {output: ordered}
    hints:
      - '`bob` appears in other people''s lines too. Match the place where the account that ran sudo is named.'
      - 'The lines that you want contain `sudo: bob :`.'
      - Remove everything up to the command with `sed 's/.*COMMAND=//'`.
    solution: |
      grep 'sudo: bob :' auth.log | sed 's/.*COMMAND=//'
    steps:
      - code: 'grep ''sudo: bob :'' auth.log'
        says: Keeps the lines where bob is the one who ran sudo.
      - code: sed 's/.*COMMAND=//'
        says: Deletes everything up to and including the label.
    alternative: |
      awk -F'COMMAND=' '/sudo: bob / {print $2}' auth.log
    wrong:
      - answer: grep bob auth.log | sed 's/.*COMMAND=//'
        why: This includes commands that alice ran on bob's account, and a sign-in.
      - answer: |
          grep 'sudo: bob :' auth.log | awk -F= '{print $NF}'
        why: One command has an equals sign of its own, and is cut short.
    commands: [grep, sed]

  - title: The guess that worked
    task: |
      Failed guesses are noise, until one is followed by a success. `auth.log` is in time order, and each line says `Failed password` or `Accepted password`, with the address after the word `from`.

      Print every address that had a password accepted after it had already failed 3 or more times, anywhere earlier in the log and for any account. Print each address once, one a line, in any order.
    setup: |
      n=10 net=$(by 203.0.113 198.51.100 192.0.2)
      for try in F:5 A:61 F:23 F:5 F:9 F:61 F:140 F:23 F:9 F:5 A:9 F:61 F:140 F:23 A:5 F:61 F:140 F:77 F:77 A:5 F:77 F:140 A:$(by 140 23 77) F:9; do
        n=$((n + 1)); roll port 40000 60000
        if [[ $try == A* ]]; then word=Accepted; pick user alice bob; else word=Failed; pick user root bob 'invalid user admin'; fi
        echo "Mar  3 04:$n:09 web1 sshd[7$n]: $word password for $user from $net.${try#*:} port $port ssh2"
      done > auth.log
    check: {output: unordered}
    hints:
      - Order matters, so read the log once from the top and keep a count of failures for each address.
      - '"invalid user" shifts the fields. Count from the end instead: in awk the address is `$(NF-3)`.'
      - On a Failed line, add one to `fails[ip]`. On an Accepted line, print the address if that count is 3 or more. Finish with `sort -u`.
    solution: awk '{ip = $(NF-3)} /Failed/ {fails[ip]++} /Accepted/ && fails[ip] >= 3 {print ip}' auth.log | sort -u
    steps:
      - code: ip = $(NF-3)
        says: The address is always the fourth field from the end.
      - code: /Failed/ {fails[ip]++}
        says: Counts the failures so far.
      - code: /Accepted/ && fails[ip] >= 3
        says: Picks a success that follows at least three of them.
      - code: sort -u
        says: Prints each address once.
    alternative: |
      grep -n Accepted auth.log | while read -r line; do
        ip=${line#* from }; ip=${ip%% *}
        n=$(head -n "${line%%:*}" auth.log | grep Failed | grep -cF " $ip ")
        if [ "$n" -ge 3 ]; then echo "$ip"; fi
      done | sort -u
    wrong:
      - answer: awk '/Failed/ {n[$(NF-3)]++} END {for (ip in n) if (n[ip] >= 3) print ip}' auth.log
        why: Most of these addresses never got in.
      - answer: awk '/Failed/ {n[$(NF-3)]++} /Accepted/ {ok[$(NF-3)]} END {for (ip in ok) if (n[ip] >= 3) print ip}' auth.log
        why: This also counts failures that came after the success.
    commands: [awk, sort]
