theme: The story in Git
blurb: Take back a slip, settle a merge and find out which files never stop changing.
scenarios:
  - title: Staged by mistake
    task: |
      You ran `git add .` and it picked up `secrets.env`, which must not be in the next commit. You have not committed yet, and the repository already has earlier commits.

      Write one `git` command that takes only `secrets.env` out of the staging area. The file itself, with your changes, must stay on disk.
    hints:
      - '`git status` suggests the command, just above its list of staged files.'
      - The subcommand is `restore`. On its own it throws away your edits, so it needs an option.
      - The option is `--staged`, and the file's name comes last.
    solution: git restore --staged secrets.env
    steps:
      - code: git restore --staged
        says: Puts the staging area back as it was in the last commit, and leaves the working file alone.
      - code: secrets.env
        says: Limits that to this one file.
    alternative: git reset HEAD secrets.env
    accepted:
      - git restore -S secrets.env
      - git restore --staged -- secrets.env
      - git reset secrets.env
      - git reset -q secrets.env
      - git reset -- secrets.env
      - git reset HEAD -- secrets.env
      - git rm --cached secrets.env
      - git rm --cached -- secrets.env
      - git reset @ secrets.env
      - git reset --mixed HEAD secrets.env
      - git restore --source=HEAD --staged secrets.env
    wrong:
      - answer: git restore secrets.env
        why: Without --staged it works on the file on disk, and the file stays staged.
      - answer: git rm -f secrets.env
        why: That deletes the file from the disk as well.
    commands: [git]

  - title: Keep our side of the merge
    task: |
      A merge has left several conflicts in `menu.txt`. Each has a line starting `<<<<<<<`, then our lines, a line `=======`, their lines, and a line starting `>>>>>>>`. Ours are right every time.

      Edit `menu.txt` so that it keeps our lines and all the lines outside the conflicts. Remove their lines and the three kinds of marker line.
    setup: |
      put menu.txt "$(by Starters $'Starters\nOlives 3.00' Starters)" '<<<<<<< HEAD' "$(by Leek Tomato Onion) soup 5.50" ======= 'Soup of the day 4.00' '>>>>>>> spring-menu' 'Garlic bread 3.50' Mains '<<<<<<< HEAD' "Fish pie $(by 12 13 14).00" 'Bean stew 10.00' ======= 'Fish pie 9.00' 'Nut roast 9.50' '>>>>>>> spring-menu' Puddings "$(by Apple Plum Pear) crumble 6.00"
    check: {files: [menu.txt]}
    hints:
      - 'Two things must go: the opening marker, and everything from the middle marker to the closing one.'
      - In sed, `/PATTERN/d` deletes a line, and `/FROM/,/TO/d` deletes a range, each time that it occurs.
      - Delete `/^<<<<<<</`, and the range from `/^=======/` to `/^>>>>>>>/`. Put a semicolon between the two commands, and use `-i`.
    solution: sed -i '/^<<<<<<</d; /^=======/,/^>>>>>>>/d' menu.txt
    steps:
      - code: /^<<<<<<</d
        says: Deletes each opening marker.
      - code: /^=======/,/^>>>>>>>/d
        says: Deletes their side, with the markers around it.
    alternative: awk '/^=======/ {theirs = 1} !theirs && !/^<<<<<<</; /^>>>>>>>/ {theirs = 0}' menu.txt > merged && mv merged menu.txt
    wrong:
      - answer: sed -i '/^[<=>]/d' menu.txt
        why: The markers go, but both sides' lines stay.
      - answer: sed -i '/^<<<<<<</,/^>>>>>>>/d' menu.txt
        why: That deletes our side along with theirs.
    commands: [sed, git]

  - title: The files that never rest
    task: |
      Files that change all the time are where bugs gather. `history.txt` was saved from `git log --numstat`. Between the `commit` lines, each changed file has a line of three tab-separated fields: lines added, lines deleted and the path. Paths may hold spaces.

      Print the three files with the most lines added plus deleted over the whole history, most first. Each line holds that total, a space and the path. There are no ties.
    setup: |
      change() { printf '%s\t%s\t%s\n' "$@"; }
      {
        echo 'commit 4f1a9c2 Add the basket'; change $(by 120 15 60) 4 src/basket.js; change 30 2 'docs/user guide.md'; echo
        echo 'commit 77be013 Drop the old checkout'; change 3 $(by 210 90 40) src/checkout.js; change 8 1 src/app.js; echo
        echo 'commit a09d5e8 Explain refunds'; change $(by 64 170 95) 41 'docs/user guide.md'; change 11 6 src/app.js; change 70 0 src/refund.js; echo
        echo 'commit c3310fb Fix rounding'; change 22 19 src/basket.js; change $(by 9 5 300) 9 src/app.js; change 4 2 src/refund.js
      } > history.txt
    check: {output: ordered}
    hints:
      - Split at tabs, so that a path with a space stays whole and the commit lines are easy to skip.
      - With `awk -F'\t'`, a file's line has `NF == 3`. Add `$1 + $2` to an array entry named after `$3`.
      - Print each total and path in an `END` block, then pipe into `sort -rn` and `head -3`.
    solution: awk -F'\t' 'NF == 3 {n[$3] += $1 + $2} END {for (f in n) print n[f], f}' history.txt | sort -rn | head -3
    steps:
      - code: -F'\t'
        says: Splits at tabs only.
      - code: NF == 3 {n[$3] += $1 + $2}
        says: Adds both numbers to the file's running total.
      - code: sort -rn | head -3
        says: Keeps the three largest totals.
    alternative: |
      declare -A total
      while read -r added deleted path; do
        total[$path]=$((${total[$path]:-0} + added + deleted))
      done < <(grep '^[0-9]' history.txt)
      for path in "${!total[@]}"; do echo "${total[$path]} $path"; done | sort -rn | head -3
    wrong:
      - answer: awk '/^[0-9]/ {n[$3] += $1 + $2} END {for (f in n) print n[f], f}' history.txt | sort -rn | head -3
        why: Splitting at spaces cuts "user guide.md" in two.
      - answer: grep '^[0-9]' history.txt | cut -f3 | sort | uniq -c | sort -rn | head -3
        why: That counts commits, not lines.
    commands: [awk, sort, git]
