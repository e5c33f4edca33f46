theme: A place for everything
blurb: Move and rename files by the dozen, without touching each one by hand.
scenarios:
  - title: Clear the desktop
    task: |
      Your `desktop` folder has vanished under a layer of PDF files. There is already a `reading` folder waiting for them.

      Move every file directly inside `desktop` whose name ends in `.pdf` into `reading`. Both folders are in your home. Leave the other files where they are.
    setup: |
      stub desktop/$(by lease warranty menu).pdf desktop/$(by timetable payslip recipe).pdf 'desktop/boiler manual.pdf' desktop/pdf-tips.txt desktop/holiday.jpg reading/novel.pdf
    check: {files: [desktop, reading]}
    hints:
      - "`mv` takes any number of files, as long as the last name is a folder."
      - A star in a name stands for any text, so one pattern can name all of them.
      - The pattern is `desktop/*.pdf`. Follow it with where the files should go.
    solution: mv desktop/*.pdf reading/
    steps:
      - code: desktop/*.pdf
        says: The shell replaces this with every matching name, and keeps each in one piece.
      - code: reading/
        says: The last argument is the folder that they move to.
    alternative: find desktop -name '*.pdf' -exec mv {} reading \;
    wrong:
      - answer: cp desktop/*.pdf reading/
        why: Copying leaves the desktop as full as before.
      - answer: mv desktop/*pdf* reading/
        why: That takes pdf-tips.txt as well.
    commands: [mv, find]

  - title: Three letters, not four
    task: |
      The print shop's website accepts `.jpg` files and refuses `.jpeg` ones, although they are the same thing. Your `album` has both.

      Rename every file directly inside `album` that ends in `.jpeg` so that it ends in `.jpg`. The rest of each name must stay the same.
    setup: |
      roll n 1000 8000
      stub album/IMG_$n.jpeg album/IMG_$((n + 3)).jpg "album/$(by 'first snow' 'old pier' 'red kite').jpeg" album/jpeg-test.v2.jpeg album/captions.txt
    check: {files: [album]}
    hints:
      - "`mv` renames one file at a time, so you need a loop."
      - "`${name%.jpeg}` is the value of `name` with that ending taken off."
      - Loop over `album/*.jpeg`, and move each to its name less the old ending plus the new. Quote both names.
    solution: for photo in album/*.jpeg; do mv "$photo" "${photo%.jpeg}.jpg"; done
    steps:
      - code: for photo in album/*.jpeg
        says: Takes the matching files one by one.
      - code: '"${photo%.jpeg}.jpg"'
        says: Cuts the old ending from the end only, and adds the new one.
    alternative: basename -s .jpeg album/*.jpeg | xargs -I{} mv album/{}.jpeg album/{}.jpg
    wrong:
      - answer: mv album/*.jpeg album/*.jpg
        why: The shell expands both patterns first. mv gets a list of names, not a rule.
      - answer: for f in album/*.jpeg; do mv "$f" "${f/jpeg/jpg}"; done
        why: It changes the first "jpeg" in the name, which is not always the ending.
    commands: [for, mv, basename]

  - title: Dates that sort
    task: |
      The club's `minutes` folder has names such as `committee_25-03-2026.txt`, so a listing jumbles the years together. With the year first, they would fall into order.

      Rename each file of the form `TOPIC_DD-MM-YYYY.txt` to `YYYY-MM-DD_TOPIC.txt`, in the same folder. A topic may contain hyphens, but no underscores or spaces. Leave files of any other form alone.
    setup: |
      for topic in committee annual-meeting $(by finance kit-fund fixtures) committee; do
        roll d 1 28; roll m 1 12; roll y 2023 2026
        stub "$(printf 'minutes/%s_%02d-%02d-%d.txt' $topic $d $m $y)"
      done
      stub minutes/blank_template.txt minutes/2022-11-08_committee.txt
    check: {files: [minutes]}
    hints:
      - First find a pattern that matches only the names in the old form. `?` stands for one character.
      - "`read` can split a name into its parts if you set `IFS`, or `sed -E` can reorder them with groups."
      - Inside `minutes`, loop over `*_??-??-????.txt`. `${file%_*}` is the topic, and `IFS=-. read day month year rest` takes apart `${file#*_}`.
    solution: |
      cd minutes
      for file in *_??-??-????.txt; do
        IFS=-. read -r day month year rest <<< "${file#*_}"
        mv "$file" "$year-$month-${day}_${file%_*}.txt"
      done
    steps:
      - code: "*_??-??-????.txt"
        says: Matches only names in the old form.
      - code: IFS=-. read -r day month year rest <<< "${file#*_}"
        says: Splits what follows the underscore at hyphens and dots.
      - code: ${day}_${file%_*}
        says: The braces stop the underscore from being read as part of the variable's name. The topic follows.
    alternative: cd minutes; ls | sed -En 's/^(.*)_([0-9]{2})-([0-9]{2})-([0-9]{4})\.txt$/& \4-\3-\2_\1.txt/p' | xargs -n 2 mv
    wrong:
      - answer: cd minutes; for f in *_??-??-????.txt; do IFS=_-. read t d m y e <<< "$f"; mv "$f" "$y-$m-${d}_$t.txt"; done
        why: The hyphen in annual-meeting splits the topic too.
      - answer: cd minutes; for f in *_??-??-????.txt; do d=${f#*_}; mv "$f" "${d%.txt}_${f%_*}.txt"; done
        why: The date moves to the front, but still starts with the day.
    commands: [for, read, mv, sed]
