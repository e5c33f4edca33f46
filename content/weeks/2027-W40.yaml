theme: Sending signals
blurb: kill does more than kill. Pause a program, wake one up, and pick out one branch of a family.
scenarios:
  - title: Hold that render
    task: |
      You have a video call in two minutes, and `render` is slowing everything down. It has been at work for hours, so you do not want to end it.

      Pause the `render` process so that it can be resumed later. Its process id is in `render.pid`. Leave the other processes running.
    setup: |
      daemon bin/render; daemon bin/chat
    running: |
      start bin/chat; start bin/render $(by wedding concert trailer).mp4; echo $! > render.pid
    check: {processes: true}
    hints:
      - "`kill` sends a signal, and not every signal ends a process. `kill -l` lists them."
      - "`STOP` freezes a process, and `CONT` would let it carry on."
      - Write the signal after a dash. `$(cat render.pid)` gives the id, which will be different next time.
    solution: kill -STOP "$(cat render.pid)"
    steps:
      - code: kill -STOP
        says: Freezes the process where it is, with nothing lost.
      - code: $(cat render.pid)
        says: Is replaced by the id in the file.
    alternative: pkill -STOP render
    wrong:
      - answer: kill "$(cat render.pid)"
        why: The default signal ends it, and the hours of work are gone.
      - answer: kill -STOP render.pid
        why: kill needs the number in the file, not the file's name.
    commands: [kill, pkill]

  - title: Wake the right sleepers
    task: |
      Several `indexer` processes were paused during the busy hours, and then forgotten. A `migrate` process is paused too, on purpose.

      Resume every paused `indexer`. The `migrate` process must stay paused, and no process may end.
    setup: |
      daemon bin/indexer; daemon bin/migrate
    running: |
      for part in $(by 'books music' 'films maps games' news); do start bin/indexer $part; sleep 0.1; kill -STOP $!; done
      start bin/indexer photos
      start bin/migrate; sleep 0.1; kill -STOP $!
    check: {processes: true}
    hints:
      - In `ps -eo pid,stat,args`, a paused process has the state `T`.
      - The signal that resumes a process is `CONT`. It does no harm to one that is running.
      - "`pkill` takes a signal after a dash, just as `kill` does, and then a name."
    solution: pkill -CONT indexer
    steps:
      - code: pkill -CONT
        says: Sends the signal that lets a paused process carry on.
      - code: indexer
        says: Chooses by name, so migrate is not touched.
    alternative: ps -eo pid,stat,comm | awk '$2 ~ /^T/ && $3 == "indexer" {print $1}' | xargs kill -CONT
    wrong:
      - answer: ps -eo pid,stat | awk '$2 ~ /^T/ {print $1}' | xargs kill -CONT
        why: That wakes migrate as well.
      - answer: fg
        why: fg knows only the jobs of its own shell, and these were started elsewhere.
    commands: [pkill, ps, kill]

  - title: One pool's children
    task: |
      Two `pool` processes, blue and green, have each started some `handler` processes. The handlers' command lines do not say whose they are. `run/blue.pid` and `run/green.pid` hold the pools' ids, and `draining.txt` names one of the two.

      End every `handler` whose parent is the pool named in `draining.txt`. Both pools, the other pool's handlers and every `logger` must keep running.
    setup: |
      daemon bin/handler; daemon bin/logger; mkdir run
      daemon bin/pool 'for slot in "${@:2}"; do bin/handler "$slot" & done' 'bin/logger &'
      put draining.txt $(by blue green blue)
    running: |
      start bin/pool blue $(by '1 4 5' '2 3' '3 6'); echo $! > run/blue.pid
      start bin/pool green $(by '2 3' '1 4 6' '1 2 5'); echo $! > run/green.pid
      sleep 0.2
    check: {processes: true}
    hints:
      - Every process records its parent's id. `ps -ef` shows it under PPID.
      - "`pkill -P ID` keeps to the children of that process, and you can give a name as well."
      - Read the pool's name into a variable, use it to read the right `.pid` file, and match the name `handler`.
    solution: |
      pool=$(cat draining.txt)
      pkill -P "$(cat "run/$pool.pid")" handler
    steps:
      - code: pool=$(cat draining.txt)
        says: Reads which pool is meant.
      - code: pkill -P "$(cat "run/$pool.pid")"
        says: Looks only at that pool's children.
      - code: handler
        says: Of those, ends the ones with this name, which spares the logger.
    alternative: ps -eo pid,ppid,comm | awk -v p="$(cat run/$(cat draining.txt).pid)" '$2 == p && $3 == "handler" {print $1}' | xargs kill
    wrong:
      - answer: pkill -P "$(cat run/$(cat draining.txt).pid)"
        why: The pool's logger is its child too.
      - answer: kill "$(cat run/$(cat draining.txt).pid)"
        why: That ends the pool, and leaves its handlers running as orphans.
    commands: [pkill, ps, pgrep]
