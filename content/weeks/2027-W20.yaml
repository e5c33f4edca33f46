theme: A matter of time
blurb: Every file remembers when it last changed. Use that to find things and to file them.
scenarios:
  - title: Which draft is the latest?
    task: |
      The `drafts` folder holds "final", "final-2" and "really-final". The names are no help, but the clock is.

      Print the name of the file in `drafts` that was changed most recently. Print only its bare name, such as `final.txt`.
    setup: |
      day=1
      for name in $(by 'final-2 really-final final approved' 'final approved final-2 really-final' 'really-final final-2 approved final'); do
        stub drafts/$name.txt; age $day drafts/$name.txt; day=$((day + 3))
      done
    check: {output: ordered}
    hints:
      - "`ls` sorts by name, unless you ask for another order."
      - "`ls -t` sorts by time, with the newest first."
      - Send that list through a pipe to `head`, and ask for one line.
    solution: ls -t drafts | head -1
    steps:
      - code: ls -t drafts
        says: Lists the names, newest first.
      - code: head -1
        says: Keeps the first line.
    alternative: cd drafts; stat -c '%Y %n' * | sort -n | tail -1 | cut -d' ' -f2
    wrong:
      - answer: ls -t drafts | tail -1
        why: The last line is the oldest file.
      - answer: ls drafts | tail -1
        why: That is only the last name in the alphabet.
    commands: [ls, head, stat]

  - title: What changed during the outage?
    task: |
      The site was broken for an hour. The monitor made the file `outage/began` when the trouble started, and `outage/ended` when it stopped.

      Print the path of every regular file under `config` that was last changed after `outage/began` and before `outage/ended`, going by their modification times. One path a line, starting with `config/`, in any order.
    setup: |
      day=2027-05-$(by 11 04 13)
      mkdir outage; touch -d "$day 14:05" outage/began; touch -d "$day 15:10" outage/ended
      set -- $(by '09:30 14:20 16:45 14:55 13:40' '14:30 11:00 15:00 18:00 14:12' '17:20 08:15 14:40 12:00 15:45')
      for file in app.ini web/routes.conf web/tls.conf db/pool.conf db/users.conf; do stub config/$file; touch -d "$day $1" config/$file; shift; done
      touch -d "$day 14:20" config/web
    check: {output: unordered}
    hints:
      - You need not read the times at all. `find` can compare one file's time with another's.
      - "`-newer FILE` is true of what changed after that file did."
      - You want what is newer than the first marker and, with `!`, not newer than the second. Leave out folders.
    solution: find config -type f -newer outage/began ! -newer outage/ended
    steps:
      - code: -type f
        says: Folders have modification times too, and are not wanted.
      - code: -newer outage/began
        says: Changed after the trouble started.
      - code: "! -newer outage/ended"
        says: And not after it stopped.
    alternative: for f in $(find config -type f); do [[ $f -nt outage/began && $f -ot outage/ended ]] && echo "$f"; done
    wrong:
      - answer: find config -type f -newer outage/began
        why: It includes what was changed after the outage.
      - answer: find config -newer outage/began ! -newer outage/ended
        why: The folder config/web is listed too.
    commands: [find, test]

  - title: A folder for each month
    task: |
      Your voice recorder dumps everything into `memos`, with names that say nothing about the date. Each file's modification time is when it was recorded.

      Move every file in `memos` into a folder `sorted/YYYY-MM` for the year and month of its modification time, such as `sorted/2027-03`. Keep the names. Make only the folders that are needed, and leave `memos` there, empty.
    setup: |
      for month in $(by '2026-11 2027-01 2027-03 2027-03' '2026-08 2026-08 2027-02 2027-04' '2025-12 2026-12 2026-06 2027-01'); do
        roll n 100 999; roll d 10 20; stub "memos/memo $n.ogg"; touch -d "$month-$d 12:00" "memos/memo $n.ogg"
      done
    check: {files: [memos, sorted]}
    hints:
      - For each file, work out the folder's name, make the folder, and move the file.
      - "`date -r FILE` prints a file's time, and `+%Y-%m` chooses the form."
      - "`mkdir -p` makes `sorted` too, and does not mind a folder that exists. Quote the file's name, which has a space."
    solution: |
      for memo in memos/*; do
        folder=sorted/$(date -r "$memo" +%Y-%m)
        mkdir -p "$folder" && mv "$memo" "$folder"
      done
    steps:
      - code: date -r "$memo" +%Y-%m
        says: Prints the year and month in which the file last changed.
      - code: mkdir -p "$folder"
        says: Makes the folder if it is not there yet.
      - code: mv "$memo" "$folder"
        says: Moves the file, which keeps its name and its time.
    alternative: find memos -type f -printf '%TY-%Tm %p\n' | while read -r m f; do mkdir -p sorted/$m; mv "$f" sorted/$m/; done
    wrong:
      - answer: for f in memos/*; do d=sorted/$(date +%Y-%m); mkdir -p $d; mv "$f" $d; done
        why: Without -r, date gives the present month for every file.
      - answer: mkdir sorted; for f in memos/*; do mv "$f" sorted/$(date -r "$f" +%Y-%m); done
        why: With no such folder, mv renames the file to the month, and one memo overwrites another.
    commands: [date, mkdir, mv, for]
