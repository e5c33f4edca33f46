theme: Keeping services up
blurb: Start a service for good, read what it said as it fell over, and bring back the ones that died.
scenarios:
  - title: Now, and after every reboot
    task: |
      You have installed the `nginx` service on a server that uses systemd. It is not running, and it would not start after a reboot either.

      Write one `systemctl` command that both starts `nginx` at once and makes it start at every boot. You may leave out `sudo`.
    hints:
      - Starting a service and having it start at boot are two separate things to systemd.
      - The subcommand for starting at boot is `enable`.
      - "`enable` takes an option, `--now`, that starts the service too. The service's name comes last."
    solution: sudo systemctl enable --now nginx
    steps:
      - code: systemctl enable
        says: Adds the service to those that start at boot.
      - code: --now
        says: Starts it straight away as well.
    alternative: sudo systemctl enable nginx && sudo systemctl start nginx
    accepted:
      - systemctl enable --now nginx
      - systemctl enable --now nginx.service
      - sudo systemctl enable --now nginx.service
      - systemctl enable nginx && systemctl start nginx
      - systemctl start nginx && systemctl enable nginx
      - sudo systemctl start nginx && sudo systemctl enable nginx
      - systemctl enable nginx; systemctl start nginx
      - sudo systemctl enable nginx; sudo systemctl start nginx
    wrong:
      - answer: sudo systemctl start nginx
        why: It runs now, but is gone after the next reboot.
      - answer: sudo systemctl enable nginx
        why: Nothing starts until the next boot.
    commands: [systemctl]

  - title: Last words before the reboot
    task: |
      The server restarted in the night, and you think that the `postgresql` unit had something to do with it. Its messages from before the restart are still in the journal.

      Write one `journalctl` command that shows the messages of the `postgresql` unit from the previous boot only, at priority `err` or worse. Add no other options. You may leave out `sudo`.
    hints:
      - "You need three filters: one for the unit, one for the boot and one for the priority."
      - "`-u` picks a unit. `-p` picks a priority, and includes all that are more serious."
      - "`-b` alone means this boot. Give it `-1` to go one boot back."
    solution: journalctl -u postgresql -b -1 -p err
    steps:
      - code: -u postgresql
        says: Keeps the messages of that unit.
      - code: -b -1
        says: Keeps those from the boot before this one.
      - code: -p err
        says: Keeps errors and anything more serious.
    alternative: journalctl --unit=postgresql.service --boot=-1 --priority=3
    accepted:
      - journalctl -u postgresql.service -b -1 -p err
      - journalctl -u postgresql -b -1 -p 3
      - journalctl -u postgresql.service -b -1 -p 3
      - journalctl -u postgresql --boot=-1 -p err
      - journalctl -u postgresql -b -1 -p 0..3
      - journalctl -u postgresql -b -1 -p emerg..err
      - sudo journalctl -u postgresql -b -1 -p err
      - sudo journalctl -u postgresql.service -b -1 -p err
      - sudo journalctl -u postgresql -b -1 -p 3
      - sudo journalctl -u postgresql.service -b -1 -p 3
      - journalctl -u postgresql.service -b -1 -p 0..3
      - journalctl -u postgresql.service -b -1 -p emerg..err
      - sudo journalctl -u postgresql -b -1 -p 0..3
      - sudo journalctl -u postgresql -b -1 -p emerg..err
      - sudo journalctl -u postgresql.service -b -1 -p 0..3
      - sudo journalctl -u postgresql.service -b -1 -p emerg..err
    wrong:
      - answer: journalctl -u postgresql -b -p err
        why: That is the present boot, after the trouble.
      - answer: journalctl -u postgresql -b -1 -p warning
        why: Warnings are less serious than errors, so this shows too much.
    commands: [journalctl]

  - title: A home-made watchdog
    task: |
      This small machine has no service manager. `wanted.txt` names the programs in `bin` that should always be running, one a line, and some of them have died.

      Start each wanted program that is not running, in the background and with no arguments. Do not start a second copy of any, and do not stop or restart those that are alive.
    setup: |
      for p in cache cache-warmer mailer web debugger; do daemon bin/$p; done
      put wanted.txt cache cache-warmer mailer web
    running: |
      for p in $(by 'cache-warmer web' 'cache mailer' 'cache-warmer mailer web'); do start bin/$p; done
    check: {processes: true}
    hints:
      - Go through the list, and ask of each name whether such a process exists.
      - "`pgrep` fails when nothing matches. Without `-x`, it takes `cache-warmer` as a match for `cache`."
      - In the loop, write `if ! pgrep -x "$name"`, and start `bin/$name` with an `&` after it.
    solution: |
      for name in $(cat wanted.txt); do
        if ! pgrep -x "$name" > /dev/null; then
          "bin/$name" > /dev/null 2>&1 &
        fi
      done
    steps:
      - code: '! pgrep -x "$name"'
        says: True when no process has exactly this name.
      - code: '"bin/$name" > /dev/null 2>&1 &'
        says: Starts the program in the background, so that the loop carries on.
    alternative: for name in $(ps -eo comm= | grep -vxFf - wanted.txt); do nohup bin/$name > /dev/null 2>&1 & done
    accepted:
      - for name in $(cat wanted.txt); do pgrep -x $name || bin/$name & done
    wrong:
      - answer: for n in $(cat wanted.txt); do bin/$n & done
        why: The programs that were alive now run twice.
      - answer: for n in $(cat wanted.txt); do if ! pgrep $n; then bin/$n & fi; done
        why: cache-warmer is mistaken for cache, so cache stays dead.
    commands: [pgrep, for, if, nohup]
