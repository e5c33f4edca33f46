theme: Patterns of names
blurb: A good pattern picks out just the files that you mean, before any command has run.
scenarios:
  - title: Only the single digits
    task: |
      The `takes` folder holds a day of recordings, numbered from `take-1.wav` upwards. The first nine were only sound checks.

      Delete the `.wav` files in `takes` whose number has one digit. Keep those with longer numbers, and keep all the `.txt` notes.
    setup: |
      for n in $(by '1 2 5 9 10 12 21' '3 4 8 11 30' '1 6 7 17 100'); do stub takes/take-$n.wav; done
      stub takes/take-$(by 2 4 6).txt
    check: {files: [takes]}
    hints:
      - A star matches any amount of text, which is too much here.
      - A question mark matches exactly one character.
      - Try `ls takes/take-?.wav` to see what it matches, then give the same pattern to the command that deletes.
    solution: rm takes/take-?.wav
    steps:
      - code: take-?
        says: The question mark stands for one character, so take-10 does not match.
      - code: .wav
        says: The ending keeps the notes out of it.
    alternative: find takes -name 'take-[0-9].wav' -delete
    wrong:
      - answer: rm takes/take-*.wav
        why: The star matches every number.
      - answer: rm takes/take-?.*
        why: One of the notes matches too.
    commands: [rm, ls]

  - title: The files that stayed behind
    task: |
      Unpacking a download has left your project one level too deep, in `project/project-main`. Some of what is in there is hidden, with a name that starts with a dot.

      Move everything in `project/project-main`, hidden files and folders included, up into `project`. Then remove the empty `project-main` folder.
    setup: |
      p=project/project-main
      stub $p/README.md $p/src/$(by app.py main.go index.js) $p/.gitignore $p/.$(by editorconfig env prettierrc) $p/.ci/build.yml
    check: {files: [project]}
    hints:
      - A star does not match a name that starts with a dot. `ls -A` shows what would be left.
      - The shell option `dotglob` changes that. It never matches `.` or `..`.
      - Run `shopt -s dotglob`, move with a star as usual, and finish with `rmdir`.
    solution: |
      shopt -s dotglob
      mv project/project-main/* project/
      rmdir project/project-main
    steps:
      - code: shopt -s dotglob
        says: Lets a star match hidden names too.
      - code: mv project/project-main/* project/
        says: Moves everything up one level.
      - code: rmdir project/project-main
        says: Refuses if anything was left behind, which makes it safer than rm -r.
    alternative: cp -a project/project-main/. project/ && rm -r project/project-main
    wrong:
      - answer: mv project/project-main/* project/; rm -r project/project-main
        why: The hidden files are not moved, and are then deleted.
      - answer: shopt -s dotglob; mv project/project-main/* project/
        why: The empty folder is still there.
    commands: [shopt, mv, rmdir]

  - title: Negatives with no print
    task: |
      Your camera saves each shot twice, as `NAME.raw` and `NAME.jpg` in the same folder. You went through the `.jpg` files under `shoots` and deleted the bad ones, but their raw files remain.

      Delete each `.raw` file under `shoots`, at any depth, that has no `.jpg` of the same name in its own folder. Delete nothing else.
    setup: |
      for folder in shoots 'shoots/town fair' shoots/coast/dawn; do stub "$folder"/img{1,2,3}.{raw,jpg}; done
      rm shoots/img$(by 1 2 3).jpg 'shoots/town fair'/img$(by 2 3 1).jpg shoots/coast/dawn/img$(by 3 1 1).jpg shoots/coast/dawn/img$(by 1 2 3).raw
    check: {files: [shoots]}
    hints:
      - Go through the raw files, and work out for each what its partner would be called.
      - After `shopt -s globstar`, the pattern `**` matches any number of folders, or none.
      - "`\"${raw%.raw}.jpg\"` is the partner's path. Test it with `[ -e ]`, and delete after `||`."
    solution: |
      shopt -s globstar
      for raw in shoots/**/*.raw; do
        [ -e "${raw%.raw}.jpg" ] || rm "$raw"
      done
    steps:
      - code: shoots/**/*.raw
        says: With globstar on, matches raw files at every depth.
      - code: '[ -e "${raw%.raw}.jpg" ]'
        says: Looks for the partner in the same folder.
      - code: '|| rm "$raw"'
        says: Deletes the raw file if there is none.
    alternative: find shoots -name '*.raw' -exec sh -c 'test -e "${1%raw}jpg" || rm "$1"' sh {} \;
    wrong:
      - answer: for r in shoots/**/*.raw; do [ -e "${r%.raw}.jpg" ] || rm "$r"; done
        why: Without globstar, ** is an ordinary star and matches exactly one folder.
      - answer: for r in $(find shoots -name '*.raw'); do [ -e "${r%.raw}.jpg" ] || rm "$r"; done
        why: The paths under "town fair" are split at the space.
    commands: [shopt, for, test, find]
