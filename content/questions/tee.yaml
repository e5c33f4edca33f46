- id: overwrites
  type: prints
  code: |-
    echo a >f; echo b | tee f >/dev/null
    echo c | tee -a f >/dev/null
    xargs <f
  answer: b c
  wrong: [a b c, c, a c]
  explanation: tee replaces the file's contents unless it has -a.
- id: misses-errors
  type: mistake
  goal: show all of make's messages and save them in build.log
  code: make | tee build.log
  answer: Error messages do not go through the pipe
  wrong:
    - tee saves the text but does not show it
    - tee needs > before the file's name
    - tee needs -a to create a file
  explanation: A pipe carries only standard output, so write make 2>&1 | tee build.log.
- type: task
  explain: Show the lines of app.log that contain ERROR, and append them to errors.log too
  code: grep ERROR app.log | tee -a errors.log
- type: task
  explain: Show the first 3 lines of data.csv and save them as top.csv too
  code: head -n 3 data.csv | tee top.csv
