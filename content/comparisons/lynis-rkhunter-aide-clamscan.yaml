title: Checking a machine's security
commands:
- name: lynis
  purpose: Reviews settings and suggests hardening.
  keyFlags: --cronjob, --tests
  pickWhen: You want to prevent trouble.
- name: rkhunter
  purpose: Looks for known rootkits.
  keyFlags: --check, --propupd
  pickWhen: You suspect a well-known kind of break-in.
- name: aide
  purpose: Reports files changed since a snapshot.
  keyFlags: --init, --check
  pickWhen: You need to know exactly what was altered.
- name: clamscan
  purpose: Matches files against virus signatures.
  keyFlags: -r, -i
  pickWhen: You handle uploads or mail for other people.
