name: hyperfine
category: development-git
level: Intermediate
tier: 3
summary: Benchmark commands over many runs and compare them
keywords: [which is faster, timing, measure speed, statistics, performance comparison]
syntax: hyperfine [OPTION]... COMMAND...
description: >-
  Runs each command repeatedly and reports the mean time, the spread and how they rank.
package: hyperfine
flags:
  - flag: -w, --warmup
    value: COUNT
    meaning: Do this many untimed runs first
  - flag: -r, --runs
    value: COUNT
    meaning: Time exactly this many
  - flag: -p, --prepare
    value: COMMAND
    meaning: Do this before each timed run
examples:
  - code: hyperfine 'sort names.txt'
    explain: Benchmark sort names.txt over many runs
  - code: hyperfine 'grep ERROR app.log' 'rg ERROR app.log'
    explain: Compare the speed of grep ERROR app.log and rg ERROR app.log
  - code: hyperfine -w 3 -r 20 ./backup.sh
    explain: Benchmark ./backup.sh with 3 warm-up runs and 20 timed ones
tips:
  - Quote each command, or its arguments are taken as further commands to time.
related: [perf, time]
twins: [time]
