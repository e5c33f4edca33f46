name: rkhunter
category: network-security
level: Advanced
tier: 3
summary: Hunt for rootkits and changed system programs
keywords: [malware scan, backdoor, compromised server, intrusion, baseline]
syntax: rkhunter COMMAND [OPTION]...
description: >-
  Looks for the files of known rootkits and compares important programs with a stored record of
  their properties. Run it regularly on machines that you have permission to audit.
package: rkhunter
flags:
- {flag: '-c, --check', meaning: Run the checks}
- {flag: '--sk, --skip-keypress', meaning: Do not pause between sections}
- {flag: '--rwo, --report-warnings-only', meaning: Print nothing but warnings}
- {flag: --propupd, meaning: Record the current files as the trusted state}
examples:
- code: sudo rkhunter --check
  explain: Check for rootkits and changed programs
- code: sudo rkhunter --check --rwo
  explain: Check for rootkits and changed programs, printing only warnings
- code: sudo rkhunter --propupd
  explain: Record the current system programs as trusted
  destructive: true
tips:
- Package upgrades cause warnings. Update the record only once you know why each file changed.
related: [chkrootkit, aide, lynis]
twins: [chkrootkit]
