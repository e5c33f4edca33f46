name: siege
category: servers
level: Intermediate
tier: 3
summary: Simulate many visitors browsing a list of URLs
keywords: [load test, stress test website, concurrent users, availability, benchmark]
syntax: siege [OPTION]... [URL]
description: >-
  Plays a number of users who each work through your addresses, which is closer to real traffic than
  one page repeated. Use it only on servers that you have permission to load.
package: siege
flags:
- {flag: '-c, --concurrent', value: NUM, meaning: Simulate this many users}
- {flag: '-t, --time', value: TIME, meaning: 'Run for this long, such as 30S or 5M'}
- {flag: '-f, --file', value: FILE, meaning: Read the addresses from this file}
- {flag: '-i, --internet', meaning: Pick addresses at random}
examples:
- code: siege -c 10 -t 30S http://lab.example.test/
  explain: Simulate 10 users on http://lab.example.test/ for 30S
- code: siege -f urls.txt
  explain: Simulate users visiting the addresses in urls.txt
- code: siege -i -c 20 -f urls.txt
  explain: Simulate 20 users picking at random from urls.txt
tips:
- A time with no unit is in minutes, so -t 30 runs for half an hour.
related: [ab, wrk]
twins: [ab, wrk]
