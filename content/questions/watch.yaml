- id: pipe-outside
  type: mistake
  goal: watch the number of files here change
  code: watch ls | wc -l
  answer: The pipe takes watch's own output
  wrong:
    - watch does not repeat without -n
    - watch needs -d to notice a change
    - ls prints one line when run by watch
  explanation: Quote the whole pipeline, so that watch runs all of it each time.
- type: task
  explain: Run free every 1 second, highlighting what changes
  code: watch -d -n 1 free
- type: task
  explain: Run uptime every 10 seconds, without the heading
  code: watch -t -n 10 uptime
