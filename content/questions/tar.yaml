- id: keeps-path
  type: prints
  code: |-
    mkdir -p a/b; touch a/b/f
    tar -cf x.tar -C a b/f; tar -tf x.tar
  answer: b/f
  wrong: [a/b/f, f, ./a/b/f]
  explanation: tar stores names as they were given, after moving into the directory named by -C.
- id: f-takes-next
  type: mistake
  goal: pack site into site.tgz
  code: tar -cfz site.tgz site
  answer: The archive ends up named z
  wrong:
    - The directory has to come before the archive
    - It needs -r to include subdirectories
    - Packing takes -x rather than -c
  explanation: '-f takes whatever follows it as the name, so it goes last: -czf.'
- id: archive-name-missing
  type: mistake
  goal: pack a.txt and b.txt into an archive
  code: tar -cf a.txt b.txt
  answer: a.txt is overwritten by the archive
  wrong:
    - The archive is printed on the screen
    - Several files need commas between them
    - tar accepts directories but not single files
  explanation: The word after -f is the archive's name, so name one first.
- id: destination
  type: mistake
  goal: unpack site.tgz into the directory /srv
  code: tar -xzf site.tgz /srv
  answer: /srv is looked for inside the archive
  wrong:
    - The directory has to follow -d
    - -z is for packing and not for unpacking
    - The directory has to come first
  explanation: Names after the archive choose what to extract, and the destination goes after -C.
- id: name-does-not-compress
  type: mistake
  goal: make a compressed archive of logs
  code: tar -cf logs.tar.gz logs
  answer: Nothing is compressed without -z
  wrong:
    - The name has to end in .tgz
    - Nothing below logs is packed without -r
    - The two names are the wrong way round
  explanation: When packing, tar ignores the name's ending unless it has -a, so add -z.
- type: task
  explain: Pack logs into logs.tar.xz, compressed with xz
  code: tar -cJf logs.tar.xz logs
  also: [tar -caf logs.tar.xz logs]
- type: task
  explain: Pack docs into docs.tar.bz2, compressed with bzip2
  code: tar -cjf docs.tar.bz2 docs
  also: [tar -caf docs.tar.bz2 docs]
- type: task
  explain: Pack site into site.tgz with gzip compression, naming each file as it goes in
  code: tar -czvf site.tgz site
- type: task
  explain: List the contents of docs.tar with each file's size and permissions
  code: tar -tvf docs.tar
- type: task
  explain: Unpack docs.tar into the directory /tmp
  code: tar -xf docs.tar -C /tmp
- type: task
  explain: Add todo.txt to the end of the existing archive docs.tar
  code: tar -rf docs.tar todo.txt
- type: task
  explain: Unpack app.tar, dropping the first directory from each path
  code: tar -xf app.tar --strip-components=1
  also:
    - tar -xf app.tar --strip 1
- type: task
  explain: Print the file docs/report.txt from docs.tar without unpacking it to disk
  code: tar -xOf docs.tar docs/report.txt
- type: task
  explain: Unpack backups/site.tar.gz into /srv, naming each file
  code: tar -xvf backups/site.tar.gz -C /srv
- type: task
  explain: Count the entries of backups/site.tar.gz without unpacking it
  code: tar -tf backups/site.tar.gz | wc -l
- type: task
  explain: Pack docs and photos into the gzip-compressed both.tgz, naming each file
  code: tar -czvf both.tgz docs photos
- type: task
  explain: Pack project into the xz-compressed src.tar.xz, leaving out names that fit *.o
  code: tar -cJf src.tar.xz --exclude='*.o' project
