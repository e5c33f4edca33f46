theme: Awkward names
blurb: Dashes, spaces and capitals are all allowed in a file's name. Here is how to live with them.
scenarios:
  - title: The file called -v
    task: |
      A slip of the fingers has left a file named `-v` in your home folder. Every command that you try it on takes the name for an option.

      Delete the file `-v`, and nothing else.
    setup: |
      put ./-v "$(by 'stray output' 'half a listing' 'nothing useful')"; stub v notes-v $(by plan list ideas).txt
    check: {files: [.]}
    hints:
      - Quotes will not help. The shell removes them, and `rm` still sees a word that starts with a dash.
      - Either tell `rm` that the options are over, or write the name so that it starts with something else.
      - "`--` on its own ends the options. A path that starts with `./` works too."
    solution: rm -- -v
    steps:
      - code: rm --
        says: Two dashes say that no more options follow.
      - code: -v
        says: Is now read as the name of a file.
    alternative: rm ./-v
    wrong:
      - answer: rm '-v'
        why: The quotes are gone by the time rm sees it, so it is still an option.
      - answer: rm ./*v
        why: The pattern matches two other files as well.
    commands: [rm]

  - title: No more spaces
    task: |
      An old slide-show program falls over any file name with a space in it. The pictures in `slides` are full of them.

      Rename each file directly inside `slides` so that every space in its name becomes one underscore. Two spaces in a row become two underscores. Names without spaces stay as they are.
    setup: |
      stub "slides/$(by 'sales by region' 'costs by month' 'staff by site').png" "slides/$(by 'team  photo' 'new  office' 'road  map').jpg" "slides/what's next.png" slides/title.png
    check: {files: [slides]}
    hints:
      - Loop over the files that have a space in their name, and put double quotes round every use of the variable.
      - "`${name/a/b}` replaces the first `a`, and `${name//a/b}` replaces them all."
      - The pattern `slides/*' '*` matches the right files, and `"${file// /_}"` is the new name.
    solution: for file in slides/*' '*; do mv "$file" "${file// /_}"; done
    steps:
      - code: slides/*' '*
        says: Matches the names that hold a space. The space is quoted and the stars are not.
      - code: mv "$file"
        says: The quotes hand the old name over in one piece.
      - code: '"${file// /_}"'
        says: The double slash replaces every space.
    alternative: find slides -name '* *' | while IFS= read -r f; do mv "$f" "$(printf %s "$f" | tr ' ' _)"; done
    wrong:
      - answer: for f in slides/*; do mv "$f" "${f/ /_}"; done
        why: A single slash replaces only the first space.
      - answer: for f in $(ls slides); do mv "slides/$f" "slides/${f// /_}"; done
        why: The output of ls is split at the very spaces that you want to fix.
    commands: [for, mv, tr]

  - title: Twins in all but case
    task: |
      The `assets` folder is about to be copied to a laptop whose disk treats `Logo.png` and `logo.png` as the same file. One of each such set would be lost without a word.

      Print the name of every file directly inside `assets` that would clash with another there if case were ignored. Print all members of each set, spelt as they are, as bare names, one a line, in any order.
    setup: |
      stub assets/{Logo,logo,old-logo}.png assets/Icon.svg assets/icon.png assets/style.css
      stub "assets/$(by 'Hero Image' 'Side Bar' 'Top Banner').jpg" "assets/$(by 'hero image' 'side bar' 'top banner').jpg"
      stub assets/$(by README Licence Notes).txt assets/$(by Readme LICENCE NOTES).txt assets/$(by readme credits notes).txt
    check: {output: unordered}
    hints:
      - If the clashing names stood next to each other, `uniq` could spot them.
      - Both `sort` and `uniq` can ignore case, but their options for it have different letters.
      - Use `sort -f`, then `uniq -i`. `-d` prints one line of each repeated set, and `-D` prints them all.
    solution: ls assets | sort -f | uniq -Di
    steps:
      - code: sort -f
        says: Sorts as if all letters had the same case, which brings the twins together.
      - code: uniq -Di
        says: Prints every line that equals a neighbour, ignoring case.
    alternative: ls assets | while IFS= read -r n; do [ "$(ls assets | grep -cixF "$n")" -gt 1 ] && echo "$n"; done
    wrong:
      - answer: ls assets | sort -f | uniq -di
        why: That prints only one name from each set.
      - answer: ls assets | tr A-Z a-z | sort | uniq -D
        why: The names come out in lower case, not as they are spelt.
    commands: [ls, sort, uniq]
