- id: month-or-minute
  type: prints
  code: date -d '2026-03-14 09:45' +%M/%d
  answer: 45/14
  wrong: [03/14, Mar/14, 3/14]
  explanation: '%M is the minute, and the month is the small %m.'
- id: month-overflow
  type: prints
  code: date -d '2026-01-31 +1 month' +%F
  answer: 2026-03-03
  wrong: [2026-02-28, 2026-03-01, 2026-02-31]
  explanation: date adds one to the month, and 31 February spills three days into March.
- id: unquoted-format
  type: mistake
  goal: print the date and the time with a space between them
  code: date +%F %T
  answer: The format needs quotes around it
  wrong:
    - Each code needs its own plus sign
    - The format has to follow -f
    - The time's code is a small %t
  explanation: The format must be one argument, as in date '+%F %T'.
