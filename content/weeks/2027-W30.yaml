theme: From a list to a command
blurb: Some commands want names as arguments, not as input. xargs bridges the gap.
scenarios:
  - title: Delete what is on the list
    task: |
      A customer has asked for their recordings to be erased. The support desk has put the paths in `erase.txt`, one a line. None has a space in it.

      Delete every file that `erase.txt` names. Keep the list itself, and all other files.
    setup: |
      stub calls/{june,july}/call-{11,12,13,14}.ogg
      put erase.txt calls/june/call-$(by 12 11 14).ogg calls/july/call-$(by 11 13 12).ogg calls/july/call-$(by 14 14 13).ogg
    check: {files: [calls]}
    hints:
      - "`rm` does not read names from its input. They have to be arguments."
      - "`xargs` reads words from its input, and runs a command with them as arguments."
      - Print the list with `cat`, and pipe it to `xargs`, followed by the command that it should run.
    solution: cat erase.txt | xargs rm
    steps:
      - code: cat erase.txt
        says: Prints the paths.
      - code: xargs rm
        says: Runs rm with those paths as its arguments.
    alternative: rm $(cat erase.txt)
    wrong:
      - answer: cat erase.txt | rm
        why: rm ignores its input, and complains that it was given no file.
      - answer: rm erase.txt
        why: That deletes the list, not what is on it.
    commands: [xargs, rm, cat]

  - title: Three to a sheet
    task: |
      `bin/sheet` lays out address labels. It takes up to three names as arguments and prints one sheet. The names are in `guests.txt`, one a line, and contain spaces.

      Run `bin/sheet` on the first three lines, then on the next three, and so on, with each line as one argument. The last sheet may have fewer. Print nothing but what `bin/sheet` prints.
    setup: |
      put bin/sheet '#!/bin/bash' '(($# <= 3)) || { echo "too many labels" >&2; exit 1; }' 'printf "[%s]" "$@"' echo; chmod +x bin/sheet
      for ((i = 1; i <= $(by 8 7 10); i++)); do pick a North Old Mill Park; pick b School Library Bakery Clinic; echo "$a Street $b"; done > guests.txt
    check: {output: ordered}
    hints:
      - "`xargs` can run a command again and again, with a few arguments each time."
      - "`-n 3` sets how many. But `xargs` splits at spaces too, unless you tell it what separates the items."
      - Add `-d '\n'`, so that only the end of a line separates them, and feed it the file with `<`.
    solution: xargs -d '\n' -n 3 bin/sheet < guests.txt
    steps:
      - code: -d '\n'
        says: Makes each line one item, spaces and all.
      - code: -n 3
        says: Passes at most three items to each run.
      - code: < guests.txt
        says: Gives xargs the list as its input.
    alternative: while mapfile -t -n 3 names && ((${#names[@]})); do bin/sheet "${names[@]}"; done < guests.txt
    wrong:
      - answer: xargs -n 3 bin/sheet < guests.txt
        why: Each word becomes a label of its own.
      - answer: xargs -I{} bin/sheet {} < guests.txt
        why: -I runs the command once for each line, so every sheet has one label.
    commands: [xargs, mapfile]

  - title: Collect the evidence
    task: |
      The lawyers want a copy of every document that mentions one contract. The documents are all over `office`, and several share a name.

      Copy each file under `office` that contains the text `CN-204` into the existing `evidence` folder, keeping its whole path: `office/sales/notes.txt` becomes `evidence/office/sales/notes.txt`. Make only the folders that are needed.
    setup: |
      mkdir evidence; set -- $(by '204 204 310 204 118' '118 204 204 204 310' '204 310 204 118 204')
      for file in sales/notes.txt legal/notes.txt hr/rota.txt "board/chair's brief.txt" sales/2026/offer.txt; do put "office/$file" "Filed under ${file%%/*}." "See contract CN-$1."; shift; done
    check: {files: [evidence]}
    hints:
      - "`grep -rl` lists the files that hold some text. `cp` has an option that recreates a file's folders at the destination."
      - That option is `--parents`. With `-t evidence`, the destination comes first and the files can follow.
      - One name has a space and an apostrophe. Join `grep -Z` to `xargs -0`, so that names are separated by a zero byte.
    solution: grep -rlZ CN-204 office | xargs -0 cp --parents -t evidence
    steps:
      - code: grep -rlZ CN-204 office
        says: Lists the matching files, each ended by a zero byte, which no name can contain.
      - code: xargs -0
        says: Splits only at those bytes, and gives quote marks no meaning.
      - code: cp --parents -t evidence
        says: Copies each file with its folders.
    alternative: grep -rl CN-204 office | while read -r f; do mkdir -p "evidence/${f%/*}"; cp "$f" "evidence/$f"; done
    wrong:
      - answer: grep -rl CN-204 office | xargs cp --parents -t evidence
        why: xargs takes the apostrophe for an opening quote, and gives up.
      - answer: grep -rlZ CN-204 office | xargs -0 cp -t evidence
        why: The folders are lost, and the two notes.txt files collide.
    commands: [grep, xargs, cp]
