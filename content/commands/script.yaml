name: script
category: bash-shell
level: Intermediate
tier: 3
summary: Record everything shown in a terminal session to a file
keywords: [transcript, log session, capture terminal, typescript, replay, record terminal output,
  append to a transcript, timing information]
syntax: script [OPTION]... [FILE]
description: >-
  Starts a new shell and saves all that appears on the screen until you exit it. Use it to keep
  evidence of a tricky repair, or to capture a program that acts differently in a pipe.
package: bsdutils
flags:
- {flag: '-a, --append', meaning: Add to the file instead of overwriting it}
- {flag: '-c, --command', value: COMMAND, meaning: Record this command instead of a shell}
- {flag: '-q, --quiet', meaning: Hide the start and finish messages}
- {flag: '-T, --log-timing', value: FILE, meaning: 'Save timings too, for playing back later'}
examples:
- code: script session.log
  explain: Record this terminal session to session.log
- code: script -a session.log
  explain: Record this terminal session at the end of session.log
- code: script -c ./backup.sh run.log
  explain: Record a run of ./backup.sh to run.log
tips:
- The file keeps colour codes and backspaces, so read it with less -R.
related: [tee, history, tmux]
twins: [tee]
