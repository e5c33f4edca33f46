- id: script-name
  type: mistake
  goal: stop the process started as python3 worker.py
  code: pkill worker.py
  answer: It needs -f to match the arguments
  wrong:
    - It needs -x to match the arguments
    - pkill accepts only process IDs
    - pkill sends nothing unless a signal is named
  explanation: pkill matches the program's name, here python3, and -f makes it match the whole command line.
