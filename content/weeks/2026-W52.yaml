theme: Locking up for the holidays
blurb: Before everyone leaves, put right who may read, write and run what.
scenarios:
  - title: A key anyone can read
    task: |
      The nightly upload has stopped, and ssh complains of an "unprotected private key file". The key is `keys/upload`, and its permissions are far too generous.

      Set the permissions of `keys/upload` so that its owner can read and write it and nobody else can do anything. Nobody may execute it. Leave `keys/upload.pub` as it is.
    setup: |
      put keys/upload 'A stand-in for a private key.'; put keys/upload.pub 'A stand-in for a public key.'
      chmod $(by 666 755 664) keys/upload
    check: {files: [keys], modes: true}
    hints:
      - "`ls -l keys` shows the permissions, and `chmod` changes them."
      - "A mode is three digits: owner, group, everyone else. Read counts 4, write 2 and execute 1."
      - The owner's digit is 4 + 2, and the other two are 0. Put the mode before the file's path.
    solution: chmod 600 keys/upload
    steps:
      - code: chmod 600
        says: Read and write for the owner, and nothing for the group or anyone else.
      - code: keys/upload
        says: Names only the private key. The public one is meant to be read.
    alternative: chmod u=rw,go= keys/upload
    wrong:
      - answer: chmod 644 keys/upload
        why: Everyone can still read the key.
      - answer: chmod 600 keys/*
        why: That changes the public key as well.
    commands: [chmod, ls]

  - title: Undoing chmod 777
    task: |
      Someone cured a "permission denied" by opening up nearly all of `public`. It cannot stay like that over the break.

      Give `public` and every folder under it mode 755, and every file under it mode 644, hidden files included.
    setup: |
      stub public/index.html public/.htaccess public/css/$(by site main shop).css "public/$(by img media art)/winter sale.png" public/help/en/faq.html
      chmod -R 777 public; chmod 600 public/help/en/faq.html
    check: {files: [public], modes: true}
    hints:
      - A folder needs execute permission to be entered, and these files do not. One mode will not suit both.
      - "`find` tells them apart with `-type d` and `-type f`."
      - Run `find` twice, each time ending in `-exec chmod MODE {} +`.
    solution: |
      find public -type d -exec chmod 755 {} +
      find public -type f -exec chmod 644 {} +
    steps:
      - code: find public -type d -exec chmod 755 {} +
        says: Hands every folder, public included, to chmod.
      - code: find public -type f -exec chmod 644 {} +
        says: Does the same for the files, with no execute permission.
    alternative: chmod -R 755 public && find public -type f -print0 | xargs -0 chmod a-x
    wrong:
      - answer: chmod -R 755 public
        why: Every file is left executable.
      - answer: chmod -R u=rwX,go=rX public
        why: Capital X keeps execute on files that already have it, and after 777 they do.
    commands: [chmod, find]

  - title: Permissions from the record
    task: |
      A trip on a memory stick has wiped the permissions in `app`. Luckily `modes.txt` records what they were: each line is a mode, one space, then a path relative to `app`. A path may contain spaces.

      Give each listed file its recorded mode. Some listed files have since been deleted: do not create them. Files that are not listed stay as they are.
    setup: |
      stub app/bin/$(by start serve launch) app/bin/migrate app/conf/secrets.ini 'app/docs/release notes.txt' app/docs/new.txt
      put modes.txt "755 bin/$(by start serve launch)" '755 bin/retired' "$(by 750 700 755) bin/migrate" "$(by 600 640 400) conf/secrets.ini" "$(by 444 664 640) docs/release notes.txt"
    check: {files: [app], modes: true}
    hints:
      - Read the record a line at a time, and run `chmod` once for each line.
      - "`read -r mode path` puts the first word in `mode` and all the rest of the line in `path`."
      - Feed a `while read` loop with `< modes.txt`. Put `app/` before the path, and double quotes round it.
    solution: |
      while read -r mode path; do
        if [ -e "app/$path" ]; then chmod "$mode" "app/$path"; fi
      done < modes.txt
    steps:
      - code: while read -r mode path
        says: The last variable takes the rest of the line, spaces and all.
      - code: '[ -e "app/$path" ]'
        says: Skips a file that has gone.
      - code: chmod "$mode" "app/$path"
        says: The quotes keep a path with a space in one piece.
      - code: done < modes.txt
        says: Feeds the record to the loop.
    alternative: sed 's| |\napp/|' modes.txt | xargs -d '\n' -n 2 chmod
    wrong:
      - answer: while read m p; do chmod $m app/$p; done < modes.txt
        why: Unquoted, "release notes.txt" becomes two names.
      - answer: while read -r m p; do chmod "$m" "$p"; done < modes.txt
        why: The paths are relative to app, so chmod finds none of them.
    commands: [while, read, chmod]
