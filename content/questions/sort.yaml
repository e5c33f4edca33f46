- id: as-text
  type: prints
  code: printf '%s\n' 9 10 2 | sort | xargs
  answer: 10 2 9
  wrong: [2 9 10, 10 9 2, 9 2 10]
  explanation: Without -n, sort compares character by character, and 1 comes before 2.
- id: same-file
  type: prints
  code: seq 3 >f; sort f >f; wc -l <f
  answer: '0'
  wrong: ['3', '6', '1']
  explanation: The shell empties f before sort reads it, so use sort -o f f.
- id: sizes
  type: prints
  code: printf '%s\n' 2G 10K 5M | sort -n | xargs
  answer: 2G 5M 10K
  wrong: [10K 5M 2G, 10K 2G 5M, 2G 10K 5M]
  explanation: -n reads only the leading digits, and -h is the flag that understands K, M and G.
- id: versions
  type: prints
  code: printf '%s\n' 1.9 1.10 1.2 | sort -n | xargs
  answer: 1.10 1.2 1.9
  wrong: [1.2 1.9 1.10, 1.9 1.2 1.10, 1.2 1.10 1.9]
  explanation: As a decimal 1.10 is the smallest, and -V is the flag for version numbers.
- id: unique-by-key
  type: prints
  code: |-
    printf '%s\n' a,1 b,1 c,2 |
    sort -t, -k2,2 -u | xargs
  answer: a,1 c,2
  wrong: ['a,1 b,1 c,2', 'c,2', 'b,1 c,2']
  explanation: With a key, -u keeps the first line for each key, even when the rest of the lines differ.
- id: key-is-text
  type: mistake
  goal: order data.csv by the numbers in its fifth column
  code: sort -t, -k5 data.csv
  answer: The values are compared as text
  wrong:
    - Columns are counted from 0, so it takes -k4
    - The separator is set with -d
    - -k5 starts at the fifth character
  explanation: Without -n, 100000 sorts before 52000.
