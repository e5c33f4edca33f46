name: chkrootkit
category: network-security
level: Advanced
tier: 3
summary: Look for the signatures of known rootkits
keywords: [malware, trojan, infected, hidden processes, compromised]
syntax: chkrootkit [OPTION]... [TEST]...
description: >-
  A shell script that examines system programs and logs for traces of well-known intrusions, with no
  baseline needed. Use it on machines that you have permission to audit.
package: chkrootkit
flags:
- {flag: -q, meaning: Print only suspicious findings}
- {flag: -r, value: DIR, meaning: Treat this directory as the root of the system}
- {flag: -l, meaning: List the available tests}
examples:
- code: sudo chkrootkit
  explain: Run every rootkit signature test
- code: sudo chkrootkit -q
  explain: Run the rootkit signature tests, printing only suspicious findings
- code: sudo chkrootkit -r /mnt
  explain: Run the rootkit signature tests on the system mounted at /mnt
tips:
- A compromised system can lie to its own tools. For a result you can trust, boot from clean media and check the mounted disk.
related: [rkhunter, clamscan, aide]
twins: [rkhunter]
