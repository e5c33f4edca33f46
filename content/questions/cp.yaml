- id: into-existing
  type: prints
  code: |-
    mkdir a; touch a/f
    cp -r a b; cp -r a b; echo b/*
  answer: b/a b/f
  wrong: [b/f, b/a, b/f b/f]
  explanation: The first copy creates b, and the second finds b there and puts a inside it.
- id: star-skips-hidden
  type: prints
  code: |-
    mkdir a b; touch a/.env a/app
    cp -r a/* b; ls -A b | xargs
  answer: app
  wrong: [.env app, a, .env]
  explanation: The star leaves out hidden files, and cp -r a/. b would take them all.
- id: directory
  type: mistake
  goal: copy the directory site to site-old
  code: cp site site-old
  answer: It needs -r
  wrong:
    - It needs -d
    - site-old has to be created first
    - The two names are the wrong way round
  explanation: cp skips directories unless it has -r or -a.
- type: task
  explain: Copy the directory site into backups, reporting each file copied
  code: cp -rv site backups
  also: [cp -av site backups]
- type: task
  explain: Copy the directory docs into backups, skipping files that are already up to date there
  code: cp -ru docs backups
  also: [cp -au docs backups]
- type: task
  explain: Copy the directory site into backups, asking before anything is overwritten
  code: cp -ri site backups
  also: [cp -ai site backups]
- type: task
  explain: Copy the directory docs into backups, never overwriting a file
  code: cp -rn docs backups
  also: [cp -an docs backups]
- type: task
  explain: Copy new.txt over old.txt, asking first
  code: cp -i new.txt old.txt
- type: task
  explain: Copy the directory docs into backups, replacing only older files and reporting each copy
  code: cp -ruv docs backups
