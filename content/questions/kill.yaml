- id: status-after-signal
  type: prints
  code: |-
    sleep 9 & kill -9 $!
    wait $!; echo $?
  answer: '137'
  wrong: ['9', '1', '143']
  explanation: A process ended by a signal reports 128 plus the signal's number.
- id: takes-ids
  type: mistake
  goal: stop the program named firefox
  code: kill firefox
  answer: kill takes a process ID, not a name
  wrong:
    - A signal always has to be given
    - The name has to be the program's full path
    - The name has to follow -n
  explanation: Look the ID up with pgrep, or use pkill firefox.
- id: job-number
  type: mistake
  goal: stop background job number 1
  code: kill 1
  answer: A job is written %1
  wrong: [A job is written $1, 'A job is written #1', A job is written -1]
  explanation: A bare number is a process ID, and process 1 is the system's init.
- id: no-cleanup
  type: mistake
  goal: ask process 4242 to save its work and exit
  code: kill -9 4242
  answer: That signal gives it no chance to react
  wrong:
    - That signal only pauses it
    - That signal makes it reload its settings
    - The signal has to come after the ID
  explanation: KILL cannot be caught, so send the default TERM first.
