name: freshclam
category: network-security
level: Novice
tier: 3
summary: Update the virus signature database
keywords: [antivirus definitions, clamav update, download signatures, malware database, outdated]
syntax: freshclam [OPTION]...
description: >-
  Downloads the latest signatures for ClamAV. The scanner cannot run before the first download, and
  misses new malware when they are stale.
package: clamav-freshclam
flags:
- {flag: '-d, --daemon', meaning: Stay running and update regularly}
- {flag: '-c, --checks', value: NUM, meaning: Look for updates this many times a day}
- {flag: --quiet, meaning: Print only errors}
examples:
- code: sudo freshclam
  explain: Download the latest virus signatures
- code: sudo freshclam --quiet
  explain: Download the latest virus signatures, printing only errors
- code: sudo freshclam -d -c 4
  explain: Keep running and look for new virus signatures 4 times a day
tips:
- A complaint about a locked log file usually means that the background service is already doing the job.
related: [clamscan, systemctl]
