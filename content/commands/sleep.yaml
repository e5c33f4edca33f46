name: sleep
category: basic-linux
level: Beginner
tier: 1
summary: Pause for a set length of time
keywords: [wait seconds, delay, do nothing, timer, countdown, 'delay for seconds, minutes or hours',
  wait before running a command, hold off, wait a few seconds, pause a script]
syntax: sleep NUMBER[s|m|h|d]...
description: >-
  Does nothing for the time given, in seconds unless you add m, h or d. It spaces out the turns of a
  loop, and is a harmless job on which to practise Ctrl+C and Ctrl+Z.
package: coreutils
examples:
- code: sleep 2
  explain: Pause for 2 seconds
  also:
  - sleep 2s
- code: sleep 0.5
  explain: Pause for half a second
  also:
  - sleep .5
  - sleep 0.5s
- code: sleep 5m &
  explain: Start a pause of 5 minutes in the background
  also:
  - sleep 300 &
- code: sleep 1 && echo done
  explain: Pause for 1 second, then print done
  also:
  - sleep 1; echo done
tips:
- Several amounts are added together, so 1m 30s waits for ninety seconds.
related: [wait, timeout, watch, at]
twins: [wait]
