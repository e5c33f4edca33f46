name: nohup
category: processes-monitoring
level: Novice
tier: 1
summary: Run a command that keeps going after you log out
keywords: [background, survive disconnect, close terminal, keep running, hangup, detach, long job,
  process survives when the terminal is closed or killed, immune to hangups,
  launch a script that outlives the session, output to nohup.out, keep running after closing the terminal,
  survive an SSH disconnect]
syntax: nohup COMMAND [ARG]...
description: >-
  Starts a command with the hang-up signal ignored, so closing the terminal or losing an SSH
  connection does not end it. Output that would have gone to the terminal is appended to nohup.out.
package: coreutils
examples:
  - code: nohup ./backup.sh &
    explain: Run ./backup.sh in the background so that it survives logging out
  - code: nohup ./backup.sh > backup.log 2>&1 &
    explain: Run ./backup.sh in the background, immune to hang-ups, with output and errors in backup.log
    also:
      - nohup ./backup.sh &> backup.log &
  - code: nohup sleep 600 > /dev/null &
    explain: Run sleep 600 in the background, immune to hang-ups, sending its output to /dev/null
tips:
  - 'It does not put anything in the background by itself: you still need the ampersand. For a job
    that is already running, use disown.'
related: [bg, disown, setsid, tmux, screen]
twins: [disown, setsid, tmux, screen]
