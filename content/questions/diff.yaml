- id: status
  type: prints
  code: |-
    diff <(echo a) <(echo a); a=$?
    diff <(echo a) <(echo b) >out; echo $a $?
  answer: 0 1
  wrong: [1 0, 0 0, 0 2]
  explanation: diff exits with 0 for the same, 1 for different and 2 for trouble.
- id: patch-direction
  type: mistake
  goal: make a patch that turns old.txt into new.txt
  code: diff -u new.txt old.txt > fix.patch
  answer: The files are the wrong way round
  wrong:
    - patch cannot read the -u layout
    - The patch has to be saved with -o
    - It needs -p to produce a patch
  explanation: diff describes how to get from its first file to its second.
- type: task
  explain: Compare old.txt with new.txt in the unified layout, ignoring all white space
  code: diff -uw old.txt new.txt
- type: task
  explain: Compare old.txt with new.txt side by side, ignoring case
  code: diff -yi old.txt new.txt
- type: task
  explain: Compare the directories site and docs at every depth, in the unified layout
  code: diff -ru site docs
- type: task
  explain: Name the files that differ between site and docs at every depth, and save that as changed.txt
  code: diff -rq site docs > changed.txt
