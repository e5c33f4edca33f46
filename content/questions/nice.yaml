- id: wrong-sign
  type: mistake
  goal: run a backup at the lowest priority
  code: sudo nice -n -20 ./backup.sh
  answer: That value is the highest priority
  wrong:
    - The scale runs from 0 to 100
    - nice acts only on a running process
    - sudo has to come after nice
  explanation: The nicer a process is the more it gives way, so the lowest priority is 19.
