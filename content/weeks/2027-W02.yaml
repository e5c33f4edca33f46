theme: Where did the disk go?
blurb: The disk was half empty before the break. Find what grew, and win the space back.
scenarios:
  - title: The heavy downloads
    task: |
      Your laptop says that it is nearly full, and `downloads` is the usual suspect. You would like to see the big files before you delete anything.

      Print the path of every file under `downloads`, at any depth, that is larger than 1 MB. One path a line, starting with `downloads/`, in any order.
    setup: |
      blob downloads/$(by installer.iso film.mkv maps.zip) 1900K; blob downloads/talks/$(by keynote demo intro).mp4 1400K
      blob downloads/manual.pdf 300K; blob downloads/talks/slides.pdf 80K; blob downloads/ticket.pdf 12K
    check: {output: unordered}
    hints:
      - "`find` can test a file's size as well as its name."
      - The test is `-size`, and the unit for megabytes is a capital `M`.
      - A bare number means "this size". Put a plus sign before `1M` to mean "more than".
    solution: find downloads -type f -size +1M
    steps:
      - code: find downloads -type f
        says: Looks at every file under the folder.
      - code: -size +1M
        says: Keeps those larger than one megabyte.
    alternative: find downloads -type f -exec stat -c '%s %n' {} + | awk '$1 > 1048576 {print $2}'
    wrong:
      - answer: find downloads -type f -size 1M
        why: Sizes are rounded up, so this finds everything up to 1 MB.
      - answer: find downloads -type f -size +1
        why: With no unit, find counts blocks of 512 bytes.
    commands: [find, stat]

  - title: Which team is it?
    task: |
      Each team has a folder directly inside `teams`, and the shared disk is filling up. You want to write to the right people, not to everyone.

      Print the path of the team folder that takes the most space, counting everything under it. Print only the path, such as `teams/legal`.
    setup: |
      set -- $(by 'design legal sales video' 'sales video design legal' 'video sales legal design')
      for i in 1 2 3 4 5; do blob teams/$1/work/draft-$i.dat 240K; done
      blob teams/$2/all.zip 900K; blob teams/$3/plan.pdf 60K; blob teams/$4/work/notes.pdf 200K
    check: {output: ordered}
    hints:
      - "`du -s` adds up all that is under each folder that you name."
      - Sort its lines by number, and the largest ends up last.
      - "`du` puts a tab between size and path, so `cut -f2` keeps the path of the line that `tail` leaves."
    solution: du -s teams/* | sort -n | tail -1 | cut -f2
    steps:
      - code: du -s teams/*
        says: Prints one total for each team.
      - code: sort -n | tail -1
        says: Orders the totals as numbers and keeps the largest.
      - code: cut -f2
        says: Drops the size.
    alternative: find teams -type f -printf '%s %P\n' | awk -F'[ /]' '{t[$2] += $1} END {for (n in t) if (t[n] > most) {most = t[n]; who = n}; print "teams/" who}'
    wrong:
      - answer: du -s teams/* | sort | tail -1 | cut -f2
        why: Sorted as text, 900 comes after 1200.
      - answer: du teams | sort -n | tail -1 | cut -f2
        why: The largest line is the total for teams itself.
    commands: [du, sort, tail, cut]

  - title: A cache on a budget
    task: |
      The thumbnail cache may hold 500,000 bytes, and it has grown well past that. The files used longest ago are the ones to lose.

      Delete files from `cache`, oldest modification time first, until the sizes of the remaining files add up to 500,000 bytes or less. Delete no more than that takes. The folder has no subfolders, and its own size does not count.
    setup: |
      day=1
      for kb in $(by '120 90 160 200 30 140 60' '200 190 210 20 80 150' '60 70 80 90 110 190 40 100'); do
        roll n 1000 9999; blob cache/$n$day.thumb ${kb}K; age $((day * 2)) cache/$n$day.thumb; day=$((day + 1))
      done
    check: {files: [cache]}
    hints:
      - "Turn it round: keep files from the newest onwards, for as long as they fit."
      - "`ls -t` lists the newest first, and `stat -c %s` prints a size in bytes."
      - Add each size to a running total with `$(( ))`. Once the total is over the budget, delete that file and all that follow.
    solution: |
      total=0
      for file in $(ls -t cache/*); do
        total=$((total + $(stat -c %s "$file")))
        if ((total > 500000)); then rm "$file"; fi
      done
    steps:
      - code: $(ls -t cache/*)
        says: Lists the files, newest first. This is safe here because no name has a space.
      - code: total=$((total + $(stat -c %s "$file")))
        says: Adds this file's size to those of all the newer ones.
      - code: if ((total > 500000)); then rm "$file"; fi
        says: The total only grows, so from the first file that does not fit, all go.
    alternative: find cache -type f -printf '%T@ %s %p\n' | sort -rn | awk '(sum += $2) > 500000 {print $3}' | xargs rm
    wrong:
      - answer: ls -t cache/* | tail -n +4 | xargs rm
        why: Three files happen to fit today. With other sizes the number differs.
      - answer: t=0; for f in $(ls -tr cache/*); do t=$((t + $(stat -c %s $f))); ((t > 500000)) && rm $f; done
        why: This keeps the oldest files and deletes the newest.
    commands: [ls, stat, for, rm]
