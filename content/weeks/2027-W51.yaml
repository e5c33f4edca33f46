theme: The office party
blurb: A banner, a draw for presents and a stack of invitations, all from plain lists.
scenarios:
  - title: Say it in capitals
    task: |
      The sign over the door only has capital letters. The message for the party is in `banner.txt`.

      Print the message with every small letter turned into a capital, and everything else unchanged.
    setup: |
      put banner.txt "Welcome to the $(by winter office end-of-year) party!" "Mince pies at $(by 4 5 3), quiz at 6."
    check: {output: ordered}
    hints:
      - '`tr` swaps each character in one set for its partner in another.'
      - The small letters are `a-z`, and the capitals are `A-Z`.
      - '`tr` takes no file name, so feed it the file with `< banner.txt`.'
    solution: tr a-z A-Z < banner.txt
    steps:
      - code: tr a-z A-Z
        says: Swaps each small letter for its capital.
      - code: < banner.txt
        says: Feeds the file to tr.
    alternative: awk '{print toupper($0)}' banner.txt
    wrong:
      - answer: tr a-z A-Z banner.txt
        why: tr does not read files by name, and complains of an extra operand.
      - answer: tr A-Z a-z < banner.txt
        why: The sets are the wrong way round, so everything is made small.
    commands: [tr]

  - title: Who buys for whom?
    task: |
      The teams are swapping presents. `hat.txt` lists them in the order in which they were drawn, one a line. Each team buys for the one drawn after it, and the last buys for the first.

      Print a line for each team, in the order of the file, like `Sales -> Front desk`.
    setup: |
      case $V in
        0) put hat.txt Sales 'Front desk' Accounts Workshop 'Post room' ;;
        1) put hat.txt Design Kitchen 'Night shift' Legal ;;
        2) put hat.txt 'Help desk' Stores Payroll Drivers Research Sales ;;
      esac
    check: {output: ordered}
    hints:
      - Each line needs the line before it, and the end needs the very first line.
      - In awk, save the first line when `NR == 1`, and save every line in `last` after you have used it.
      - From line 2 on, print `last " -> " $0`. In `END`, print one more line that closes the circle.
    solution: awk 'NR == 1 {first = $0} NR > 1 {print last " -> " $0} {last = $0} END {print last " -> " first}' hat.txt
    steps:
      - code: NR == 1 {first = $0}
        says: Remembers the first team.
      - code: NR > 1 {print last " -> " $0}
        says: Pairs the team before with this one.
      - code: END {print last " -> " first}
        says: Pairs the last team with the first.
    alternative: paste hat.txt <(tail -n +2 hat.txt; head -1 hat.txt) | sed 's/\t/ -> /'
    wrong:
      - answer: awk 'NR > 1 {print last " -> " $0} {last = $0}' hat.txt
        why: The last team buys nothing, and the first gets nothing.
      - answer: paste - - < hat.txt | sed 's/\t/ -> /'
        why: That makes separate pairs, not a circle.
    commands: [awk, paste]

  - title: An invitation for each team
    task: |
      `invite.txt` is a letter with the markers `{team}` and `{time}`, which may appear more than once. Each line of `teams.csv` is `id,team,time`, with no header. Team names may hold spaces, `&` and `/`, but no commas.

      For each line, write the letter to `out/ID.txt`, where ID is the id, with every marker replaced by that line's value exactly as written. The folder `out` exists and is empty.
    setup: |
      mkdir out
      put invite.txt 'Dear {team},' '' "Join us in the $(by canteen library yard) at {time}." 'A table marked {team} will be kept for {team} until {time}.'
      put teams.csv "$(by 11 21 31),Front desk,16:00" "12,$(by 'R&D' 'Food & drink' 'Health & safety'),16:30" "$(by 13 23 33),$(by Print/post Goods/returns Sound/light),17:15"
    check: {files: [out]}
    hints:
      - Read the rows with `while IFS=, read -r id team time`, and write one file on each turn.
      - In the replacement of sed's `s`, a `/` ends the text and `&` means "what was matched". Both need a backslash before them.
      - '`sed ''s|[&/]|\\&|g''` adds those backslashes to a value. Use the result in double quotes, in `s/{team}/.../g`.'
    solution: |
      while IFS=, read -r id team time; do
        safe=$(echo "$team" | sed 's|[&/]|\\&|g')
        sed "s/{team}/$safe/g; s/{time}/$time/g" invite.txt > "out/$id.txt"
      done < teams.csv
    steps:
      - code: while IFS=, read -r id team time
        says: Splits each row at its commas.
      - code: sed 's|[&/]|\\&|g'
        says: Puts a backslash before the characters that are special in a replacement.
      - code: sed "s/{team}/$safe/g; s/{time}/$time/g" invite.txt
        says: Fills in every marker.
    alternative: |
      letter=$(cat invite.txt)
      while IFS=, read -r id team time; do
        text=${letter//'{team}'/"$team"}
        echo "${text//'{time}'/"$time"}" > "out/$id.txt"
      done < teams.csv
    wrong:
      - answer: while IFS=, read -r id team time; do sed "s/{team}/$team/g; s/{time}/$time/g" invite.txt > "out/$id.txt"; done < teams.csv
        why: A slash in a name breaks the sed command.
      - answer: while IFS=, read -r id team time; do sed "s|{team}|$team|g; s|{time}|$time|g" invite.txt > "out/$id.txt"; done < teams.csv
        why: Slashes now work, but an ampersand puts the marker back into the name.
    commands: [while, read, sed]
