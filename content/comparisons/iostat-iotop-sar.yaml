title: Investigating a busy disk
commands:
  - name: iostat
    purpose: Reports load and latency for each drive.
    keyFlags: -x, -d, -z
    pickWhen: You need to confirm that storage is the bottleneck.
  - name: iotop
    purpose: Ranks processes by disk traffic.
    keyFlags: -o, -a, -P
    pickWhen: You need to find who is causing it.
  - name: sar
    purpose: Replays figures recorded earlier.
    keyFlags: -d, -f
    pickWhen: The slowdown is over, and recording was switched on.
