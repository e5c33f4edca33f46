- id: suffix
  type: prints
  code: basename /srv/site.tar.gz .gz
  answer: site.tar
  wrong: [site, /srv/site.tar, site.tar.gz]
  explanation: basename drops the directories, and then exactly the ending that it is given.
