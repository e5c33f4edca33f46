- id: hides-columns
  type: prints
  code: comm -23 <(seq 1 3) <(seq 3 5) | xargs
  answer: 1 2
  wrong: [3 4 5, 4 5, '3']
  explanation: The digits name the columns to hide, which leaves the lines found only in the first input.
- id: unsorted
  type: mistake
  goal: print the lines that two unsorted lists share
  code: comm -12 a.txt b.txt
  answer: Both files have to be sorted first
  wrong:
    - Shared lines are chosen with -3
    - -12 compares only the first twelve lines
    - The files have to be the same length
  explanation: comm walks both files in step, so it misses matches unless they are sorted.
- type: task
  explain: Show the lines of basket.txt that are not in fruits.txt
  code: comm -13 fruits.txt basket.txt
  also: [comm -23 basket.txt fruits.txt]
