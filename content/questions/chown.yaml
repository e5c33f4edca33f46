- id: group-first
  type: mistake
  goal: give app.log to the user alice and the group developers
  code: sudo chown developers:alice app.log
  answer: The two names are the wrong way round
  wrong:
    - The names are divided by a comma
    - The file has to come before the names
    - Only chgrp is able to change a group
  explanation: chown takes the user first, as in alice:developers.
- id: not-recursive
  type: mistake
  goal: give site and everything in it to www-data
  code: sudo chown www-data site/
  answer: It changes the directory alone
  wrong:
    - It changes the contents but not the directory
    - It changes the group rather than the owner
    - It changes all but the hidden files
  explanation: chown goes inside a directory only with -R, whether or not the name ends in a slash.
- type: task
  explain: Give docs and everything in it to the user bob, leaving the groups as they are
  code: sudo chown -R bob docs
- type: task
  explain: Give project and everything in it to the user alice and the group developers
  code: sudo chown -R alice:developers project
- type: task
  explain: Give logs and everything in it to bob, reporting only the files that really change
  code: sudo chown -Rc bob logs
- type: task
  explain: Give the symbolic link latest.log itself to bob, reporting it if that is a change
  code: sudo chown -hc bob latest.log
