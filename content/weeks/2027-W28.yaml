theme: Over the wire
blurb: Get files to another machine, and send no more than you have to.
scenarios:
  - title: Send up the menu
    task: |
      The new menu is in `menu.pdf`, in the folder that you are in. It belongs on the web server, which you reach over SSH on the usual port.

      Write one `scp` command that copies `menu.pdf` into the folder `/var/www` on `server.example.com`, logging in as `alice`.
    hints:
      - "`scp` is like `cp`: first what to copy, then where to."
      - A place on another machine is written `USER@HOST:PATH`.
      - The destination starts with `alice@server.example.com`, and a colon comes before the folder.
    solution: scp menu.pdf alice@server.example.com:/var/www/
    steps:
      - code: scp menu.pdf
        says: The file to send.
      - code: alice@server.example.com:/var/www/
        says: Who to log in as, on which machine, and after the colon the folder there.
    alternative: scp ./menu.pdf alice@server.example.com:/var/www/menu.pdf
    accepted:
      - scp menu.pdf alice@server.example.com:/var/www
      - scp menu.pdf alice@server.example.com:/var/www/.
      - scp menu.pdf alice@server.example.com:/var/www/menu.pdf
      - scp ./menu.pdf alice@server.example.com:/var/www
      - scp ./menu.pdf alice@server.example.com:/var/www/
      - scp -o User=alice menu.pdf server.example.com:/var/www/
      - scp -P 22 menu.pdf alice@server.example.com:/var/www
      - scp -P 22 menu.pdf alice@server.example.com:/var/www/
    wrong:
      - answer: scp menu.pdf alice@server.example.com/var/www/
        why: With no colon, scp takes it for a path on your own machine.
      - answer: scp alice@server.example.com:/var/www/ menu.pdf
        why: That is the other direction.
    commands: [scp]

  - title: Rehearse the mirror
    task: |
      The folder `/srv/site` on `server.example.com` should become an exact mirror of your local `site` folder. That means deleting things there, so you want a rehearsal first.

      Write one `rsync` command, logging in as `alice`, that would copy the contents of `site` straight into `/srv/site`. Use exactly four options: archive mode, verbose, delete extra files at the far end, and dry run.
    hints:
      - Three of the options have one letter each. The one that deletes has only a long name.
      - They are `-a`, `-v`, `-n` and `--delete`.
      - End the source with a slash, `site/`, to mean what is in the folder. The destination is `USER@HOST:PATH`.
    solution: rsync -avn --delete site/ alice@server.example.com:/srv/site/
    steps:
      - code: -avn
        says: Archive mode keeps times and permissions, v lists the files, and n changes nothing.
      - code: --delete
        says: Would remove files there that are not here.
      - code: site/
        says: The slash means the folder's contents, not the folder itself.
    alternative: rsync --archive --verbose --dry-run --delete ./site/ alice@server.example.com:/srv/site
    accepted:
      - rsync -avn --delete site/ alice@server.example.com:/srv/site
      - rsync -avn --delete ./site/ alice@server.example.com:/srv/site/
      - rsync -avn --delete site alice@server.example.com:/srv/
      - rsync -avn --delete site alice@server.example.com:/srv
      - rsync -avn --delete site/. alice@server.example.com:/srv/site
      - rsync -avn --delete site/. alice@server.example.com:/srv/site/
      - rsync -avn --del site/ alice@server.example.com:/srv/site
      - rsync -avn --del site/ alice@server.example.com:/srv/site/
    wrong:
      - answer: rsync -avn --delete site alice@server.example.com:/srv/site/
        why: Without the slash, the files would land in /srv/site/site.
      - answer: rsync -av --delete site/ alice@server.example.com:/srv/site/
        why: Without -n it is no rehearsal.
    commands: [rsync]

  - title: Only what has changed
    task: |
      The link to the field station is slow. `sent` is a copy of what the station already has, and `work` is what it should have. Times are no guide, because `sent` was copied later.

      Print the path of every file under `work`, at any depth, that is missing from `sent` or has different contents there. Print paths relative to `work`, such as `maps/north.txt`, one a line, in any order.
    setup: |
      for file in rota.txt maps/north.txt maps/south.txt 'forms/daily log.txt' forms/order.txt; do put "work/$file" 'version 1'; put "sent/$file" 'version 1'; done
      put "work/$(by maps/north.txt rota.txt maps/south.txt)" 'version 2'; put "work/$(by 'forms/daily log.txt' forms/order.txt rota.txt)" 'version 3'
      stub work/$(by radio/channels safety/drill kit/list).txt sent/retired.txt
      age 3 work/*.txt work/*/*
    check: {output: unordered}
    hints:
      - List the files from inside `work`. The same relative path then names the partner in `sent`.
      - "`cmp -s A B` prints nothing, and fails both when the files differ and when one is missing."
      - Pipe `find . -type f` into `while read -r file`, compare with `"../sent/$file"`, and print the name after `||`.
    solution: |
      cd work
      find . -type f | while read -r file; do
        cmp -s "$file" "../sent/$file" || echo "${file#./}"
      done
    steps:
      - code: find . -type f
        says: Lists every file, relative to work.
      - code: cmp -s "$file" "../sent/$file"
        says: Succeeds only if the partner exists and holds the same bytes.
      - code: '|| echo "${file#./}"'
        says: Prints the others, without the leading ./ that find adds.
    alternative: sums() { (cd "$1" && find . -type f -exec md5sum {} + | sort); }; comm -23 <(sums work) <(sums sent) | cut -c35-
    wrong:
      - answer: comm -23 <(cd work; find . -type f | sort) <(cd sent; find . -type f | sort)
        why: Comparing names finds the new files, but not the changed ones.
      - answer: cd work; find . -type f | while read -r f; do [ "$f" -nt "../sent/$f" ] && echo "$f"; done
        why: The copies in sent are all newer, changed or not.
    commands: [find, cmp, while]
