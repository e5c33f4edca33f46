- id: trailing-slash
  type: mistake
  goal: copy the files in site straight into /srv/www
  code: rsync -a site /srv/www/
  answer: They land in /srv/www/site
  wrong:
    - Subdirectories are skipped without -r
    - rsync needs a remote host on one side
    - They are removed from site afterwards
  explanation: Without a slash after the source rsync copies the directory itself, so write site/.
- id: stale-files
  type: mistake
  goal: make backup an exact mirror of docs
  code: rsync -a docs/ backup/
  answer: Files deleted from docs stay in backup
  wrong:
    - Hidden files are left out
    - Files that exist in backup are never updated
    - The copies get today's date
  explanation: rsync only adds and updates unless it has --delete.
