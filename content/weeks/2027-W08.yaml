theme: Who is still running?
blurb: Programs outlive the reasons they were started for. Find the right ones, and only those.
scenarios:
  - title: Too many previews
    task: |
      Every time you pressed Preview, the editor started another `previewer` and never closed it. The fan is getting loud.

      End every `previewer` process. Leave `editor` and `autosave` running.
    setup: |
      daemon bin/previewer; daemon bin/editor; daemon bin/autosave
    running: |
      start bin/editor; start bin/autosave
      for page in $(by 'home about news' 'home shop' 'faq help jobs team'); do start bin/previewer $page; done
    check: {processes: true}
    hints:
      - "`ps -ef` shows what is running. The process ids will be different next time, so go by the name."
      - "`pgrep` finds processes by name, and it has a partner that signals them."
      - Give `pkill` the name of the program.
    solution: pkill previewer
    steps:
      - code: pkill
        says: Asks every matching process to end, with the signal TERM.
      - code: previewer
        says: The pattern is matched against each process's name.
    alternative: kill $(pgrep previewer)
    accepted:
      - killall previewer
      - kill $(pidof -x previewer)
    wrong:
      - answer: kill previewer
        why: kill wants process ids, not names.
      - answer: pkill -n previewer
        why: With -n, only the newest one is ended.
    commands: [pkill, pgrep, ps]

  - title: The wrong queue
    task: |
      Each `worker` process serves the queue named on its command line. The `mail` queue is sending the same message over and over.

      End every worker that was started with `--queue mail`. All other processes must keep running, including the workers of `mail-bounces`.
    setup: |
      daemon bin/worker; daemon bin/monitor
    running: |
      for queue in $(by 'mail images mail mail-bounces' 'images mail-bounces mail' 'mail mail mail-bounces mail billing'); do start bin/worker --queue $queue; done
      start bin/monitor --watch mail
    check: {processes: true}
    hints:
      - All the workers have the same name. `pgrep -a worker` shows how they differ.
      - With `-f`, `pgrep` and `pkill` match the whole command line. Try a pattern with `pgrep -af` first.
      - The pattern is a regular expression, so a `$` after `mail` says that the line ends there.
    solution: pkill -f 'worker --queue mail$'
    steps:
      - code: pkill -f
        says: Matches against the arguments as well as the name.
      - code: "'worker --queue mail$'"
        says: The $ rules out mail-bounces, and the words before it rule out the monitor.
    alternative: pgrep -a worker | awk '$NF == "mail" {print $1}' | xargs kill
    wrong:
      - answer: pkill -f 'queue mail'
        why: That also matches mail-bounces.
      - answer: pkill -f 'mail$'
        why: The monitor's command line ends in mail too.
    commands: [pkill, pgrep, kill]

  - title: Locks with no owner
    task: |
      Each file `locks/NAME.lock` holds the process id of the job that took the lock. Some jobs crashed, and their locks now block the next run.

      Delete each `.lock` file whose process no longer exists. Keep the other locks and any other files, and leave every process running. All the jobs run as you, and this machine has no `/proc`.
    setup: |
      daemon bin/job; put locks/README 'One lock for each job. It holds the process id.'
      for name in $(by 'backup index' 'report sync' 'index report sync'); do roll n 30000 32000; put locks/$name.lock $n; done
    running: |
      for name in $(by 'report sync' 'backup index' backup); do start bin/job; echo $! > locks/$name.lock; done
    check: {files: [locks], processes: true}
    hints:
      - For each lock, read the id and ask whether there is such a process.
      - "`kill -0 ID` sends no signal. It only succeeds or fails, as the process exists or not."
      - Loop over `locks/*.lock`, test `$(cat "$lock")`, and put the `rm` after `||`.
    solution: |
      for lock in locks/*.lock; do
        kill -0 "$(cat "$lock")" 2>/dev/null || rm "$lock"
      done
    steps:
      - code: kill -0 "$(cat "$lock")"
        says: Signal 0 checks that the process could be signalled, and does nothing to it.
      - code: 2>/dev/null
        says: Hides the complaint about a missing process.
      - code: '|| rm "$lock"'
        says: Deletes the lock only if the check failed.
    alternative: pgrep job > /tmp/alive; grep -Lxf /tmp/alive locks/*.lock | xargs rm
    wrong:
      - answer: rm locks/*.lock
        why: The live jobs lose their locks, so a second copy could start.
      - answer: for l in locks/*.lock; do kill "$(cat "$l")" || rm "$l"; done
        why: Without -0, the test itself ends the live jobs.
    commands: [kill, for, ps, rm]
