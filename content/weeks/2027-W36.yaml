theme: The auditor calls
blurb: Three questions that every security review asks about the files on your server.
scenarios:
  - title: Open to all comers
    task: |
      The first question on the auditor's form is which files any user of the machine could change. You need the answer for the `service` folder.

      Print the path of every regular file under `service` that "others" may write to, whatever its other permissions are. One path a line, starting with `service/`, in any order.
    setup: |
      stub service/{start.sh,app.ini,data/queue.db,data/users.db,data/notes.txt}
      chmod 777 service/data service/$(by start.sh data/users.db app.ini); chmod 666 service/$(by data/queue.db app.ini data/notes.txt); chmod 664 service/$(by app.ini data/notes.txt data/users.db)
    check: {output: unordered}
    hints:
      - "`find` can test permissions, with `-perm`. Keep to files with `-type f`."
      - "`o+w` stands for write permission for others."
      - Put a dash before it, `-perm -o+w`, to mean "at least this" and not "exactly this".
    solution: find service -type f -perm -o+w
    steps:
      - code: find service -type f
        says: Looks at regular files only.
      - code: -perm -o+w
        says: Keeps those that others may write to, whatever else is allowed.
    alternative: find service -type f -exec stat -c '%A %n' {} + | grep '^........w' | cut -d' ' -f2
    wrong:
      - answer: find service -type f -perm 777
        why: That finds one exact mode, and misses 666.
      - answer: find service -type f -writable
        why: That asks whether you may write, and you own them all.
    commands: [find, stat]

  - title: Setuid, but who said so?
    task: |
      A program with the setuid bit runs with its owner's rights, whoever starts it. `approved.txt` lists the ones under `image` that are meant to have it, one path a line.

      Print the path of every regular file under `image` that has the setuid bit and is not on that list. The setgid bit does not count. One path a line, starting with `image/`, in any order.
    setup: |
      stub image/bin/{passwd,mount,mount-helper,wall,ls} image/opt/{backup,report} image/tmp/.$(by sh x cache)
      chmod 755 image/bin/* image/opt/*; chmod 2755 image/bin/wall
      chmod 4755 image/bin/{passwd,mount,mount-helper} image/tmp/.$(by sh x cache); chmod 4750 image/opt/$(by backup report backup)
      put approved.txt image/bin/passwd image/bin/mount image/bin/su
    check: {output: unordered}
    hints:
      - First list all the setuid files. The bit is 4000 in a mode, or `u+s`.
      - "`grep -f FILE` takes its patterns from a file, and `-v` keeps the lines that match none."
      - Pipe `find` with `-perm -4000` into that `grep`. Add `-x`, so that `mount` does not excuse `mount-helper`.
    solution: find image -type f -perm -4000 | grep -vxFf approved.txt
    steps:
      - code: -perm -4000
        says: Keeps files with the setuid bit, whatever the rest of the mode is.
      - code: grep -vxFf approved.txt
        says: Drops paths that are exactly a line of the list.
    alternative: comm -23 <(find image -type f -perm -u+s | sort) <(sort approved.txt)
    wrong:
      - answer: find image -type f -perm -4000 | grep -vf approved.txt
        why: image/bin/mount matches the start of mount-helper, and hides it.
      - answer: find image -type f -perm 4755 | grep -vxFf approved.txt
        why: It misses a setuid file whose mode is 4750.
    commands: [find, grep, comm]

  - title: Links that leave the site
    task: |
      The web server follows symbolic links, so a link in `www` can publish a file that was never meant to be public. None of the links is broken.

      Print the path of every symbolic link under `www` that, once followed all the way, ends up outside the `www` folder. Print the link's own path, starting with `www/`, one a line, in any order.
    setup: |
      stub www/index.html www/img/logo.png www/docs/guide.html private/keys.txt www-old/users.csv
      ln -s ../img/logo.png www/docs/logo.png; ln -s /home/learner/www/index.html www/home.html
      k=$(by setup.txt faq.txt notes.txt); ln -s ../../private/keys.txt www/docs/$k; ln -s docs/$k www/$(by help.txt start.txt read.txt)
      ln -s ../www-old/users.csv www/$(by export list people).csv
    check: {output: unordered}
    hints:
      - "The text of a link can mislead: `..` may stay inside, and a harmless name may be another link."
      - "`realpath` follows every link, and prints the absolute path at the end."
      - For each link from `find www -type l`, test that path against the pattern `"$PWD"/www/*`. The last slash keeps `www-old` from passing.
    solution: |
      find www -type l | while read -r link; do
        [[ $(realpath "$link") == "$PWD"/www/* ]] || echo "$link"
      done
    steps:
      - code: find www -type l
        says: Lists the links themselves.
      - code: $(realpath "$link")
        says: Follows each to its final target.
      - code: == "$PWD"/www/* ]] || echo "$link"
        says: Prints the link unless that target lies inside www.
    alternative: for l in $(find www -type l); do realpath --relative-to=www "$l" | grep -q '^\.\./' && echo "$l"; done
    wrong:
      - answer: find www -type l -lname '*..*'
        why: It accuses a link that stays inside, and misses one that leaves by way of another link.
      - answer: for l in $(find www -type l); do realpath "$l" | grep -q "^$PWD/www" || echo "$l"; done
        why: Without the closing slash, www-old counts as inside.
    commands: [find, realpath, while]
