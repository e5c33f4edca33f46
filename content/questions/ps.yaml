- type: task
  explain: List every process with only the columns pid,user,comm
  code: ps -e -o pid,user,comm
  also: ['ps ax -o pid,user,comm']
- type: task
  explain: List the processes of the user alice in the full layout
  code: ps -f -u alice
- type: task
  explain: Show process 1234 in the full layout
  code: ps -f -p 1234
  also: [ps -f 1234]
- type: task
  explain: List the processes named nginx with only the columns pid,rss
  code: ps -C nginx -o pid,rss
- type: task
  explain: List the processes of alice with only the columns pid,comm and no row of titles
  code: ps -u alice -o pid,comm --no-headers
  also:
    - ps -u alice -o pid=,comm=
- type: task
  explain: Show the children of process 1 in the full layout
  code: ps -f --ppid 1
