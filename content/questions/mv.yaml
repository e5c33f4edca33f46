- id: overwrites
  type: prints
  code: |-
    echo 1 >a; echo 2 >b
    mv a b; cat b | xargs
  answer: '1'
  wrong: ['2', 2 1, 1 2]
  explanation: mv replaces an existing file without asking, unless it has -i or -n.
- id: missing-directory
  type: prints
  code: |-
    echo hi >f; mv f archive
    stat -c %F archive
  answer: regular file
  wrong: [directory, symbolic link, regular empty file]
  explanation: With no directory of that name mv renames the file, and a trailing slash would have made it an error.
- id: rename-many
  type: mistake
  goal: rename every .txt file to end in .md
  code: mv *.txt *.md
  answer: mv cannot pair old names with new ones
  wrong:
    - Both patterns have to be in quotes
    - mv needs -r to handle several files
    - The new pattern has to come before the old one
  explanation: The shell expands each pattern on its own and mv sees a plain list, so use a for loop or rename.
- type: task
  explain: Move notes.txt into docs, asking before overwriting and reporting the move
  code: mv -iv notes.txt docs
- type: task
  explain: Move todo.txt into docs, unless the copy there is as new or newer
  code: mv -u todo.txt docs
- type: task
  explain: Move new.txt into docs, never overwriting a file, and report the move
  code: mv -nv new.txt docs
