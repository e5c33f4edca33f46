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
- type: task
  explain: In archive mode, rehearse making mirror/ an exact copy of site/, extra files removed, without changing anything
  code: rsync -an --delete site/ mirror/
- type: task
  explain: Copy the contents of docs/ to mirror/ in archive mode, skipping files that are newer there
  code: rsync -au docs/ mirror/
- type: task
  explain: Copy the contents of site/ to mirror/ in archive mode, comparing files by checksum
  code: rsync -ac site/ mirror/
- type: task
  explain: Copy the contents of project/ to mirror/ in archive mode, leaving out whatever matches *.o
  code: rsync -a --exclude='*.o' project/ mirror/
- type: task
  explain: Copy the contents of site/ to mirror/ in archive mode, compressing on the way and removing extra files there
  code: rsync -az --delete site/ mirror/
- type: task
  explain: Rehearse an archive-mode copy of the contents of project/ to mirror/, leaving out anything named build
  code: rsync -an --exclude=build project/ mirror/
