- id: only-neighbours
  type: prints
  code: printf '%s\n' a b b a | uniq | wc -l
  answer: '3'
  wrong: ['1', '2', '4']
  explanation: uniq merges only neighbouring lines, so the two b lines become one and both a lines stay.
- id: unsorted-input
  type: mistake
  goal: count how often each name appears in names.txt, which is in no order
  code: uniq -c names.txt | sort
  answer: The lines have to be sorted before they are merged
  wrong:
    - The counts are printed only when -d is given as well
    - The file has to arrive through cat, not by its name
    - The -c flag counts characters rather than lines
  explanation: uniq sees only neighbouring lines, so the order must be sort names.txt | uniq -c.
- id: only-once
  type: prints
  code: printf '%s\n' a a b c c | uniq -u | xargs
  answer: b
  wrong: [a b c, a c, a a c c]
  explanation: -u keeps only the lines that have no repeat, unlike sort -u, which keeps one of each.
- id: repeats-apart
  type: prints
  code: printf '%s\n' a b a c c | uniq -d | xargs
  answer: c
  wrong: [a c, a b c, c c]
  explanation: -d prints one copy of each run of equal neighbours, and the two a lines are not neighbours.
- type: task
  explain: Sort names.txt and show only the repeated lines, each once with its count
  code: sort names.txt | uniq -cd
- type: task
  explain: Merge neighbouring equal lines of names.txt whatever their case, and count them
  code: uniq -ci names.txt
- type: task
  explain: Merge neighbouring lines of app.log that are equal after their first 2 fields
  code: uniq -f 2 app.log
- type: task
  explain: Count the lines that occur only once in names.txt, which is unsorted
  code: sort names.txt | uniq -u | wc -l
- type: task
  explain: Count how many different lines are repeated in names.txt, which is unsorted
  code: sort names.txt | uniq -d | wc -l
