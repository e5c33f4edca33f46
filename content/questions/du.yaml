- id: sort-units
  type: mistake
  goal: list what is here from the smallest to the largest
  code: du -sh * | sort -n
  answer: 2G is sorted before 10K
  wrong:
    - The largest comes first
    - -s prints one total for everything
    - The sizes are in the second column
  explanation: sort -n ignores the units, so pair du -h with sort -h.
