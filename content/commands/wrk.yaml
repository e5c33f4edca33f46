name: wrk
category: servers
level: Advanced
tier: 3
summary: Put a web server under heavy multi-threaded load
keywords: [http benchmark, load test, latency percentiles, throughput, stress api]
syntax: wrk [OPTION]... URL
description: >-
  Keeps many connections busy for a set time and reports throughput and latency. One machine can
  saturate most servers, so aim it only where you have permission.
package: none
flags:
- {flag: '-t, --threads', value: NUM, meaning: Use this many threads}
- {flag: '-c, --connections', value: NUM, meaning: Keep this many connections open in all}
- {flag: '-d, --duration', value: TIME, meaning: Run for this long}
- {flag: --latency, meaning: Print latency percentiles}
examples:
- code: wrk -d 30s http://lab.example.test/
  explain: Load http://lab.example.test/ for 30s
- code: wrk -t 4 -c 100 http://lab.example.test/
  explain: Load http://lab.example.test/ with 4 threads and 100 connections
- code: wrk --latency http://lab.example.test/
  explain: Load http://lab.example.test/ and print latency percentiles
tips:
- 'Look for a "Non-2xx or 3xx responses" line before you celebrate: error pages are very fast.'
related: [ab, siege, curl]
twins: [ab, siege]
