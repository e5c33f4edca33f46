theme: Packing up the year
blurb: Bundle up what is finished, and get one thing back out without unpacking the rest.
scenarios:
  - title: One parcel for the auditor
    task: |
      The auditor's upload form takes a single file. What they want is the whole `accounts` folder.

      Make a gzip-compressed tar archive called `accounts.tar.gz` in your home folder. The paths inside it must start with `accounts/`. Keep the folder itself.
    setup: |
      stub accounts/ledger.csv accounts/vat/q{1,2,3}.csv accounts/receipts/$(by train hotel printer).pdf diary.txt
    check:
      free: [accounts.tar.gz]
      inspect:
        run: gzip -t accounts.tar.gz && { tar -tzf accounts.tar.gz | grep -v '/$' | sort; tar -xzOf accounts.tar.gz | sort; }
        shows: the files in the compressed archive
    hints:
      - "`tar` bundles a folder into one file, and can compress it on the way."
      - "You need three of its options: `c` creates, `z` compresses with gzip, and `f` names the archive."
      - After `tar -czf` comes the name of the archive, and then the folder to put in it.
    solution: tar -czf accounts.tar.gz accounts
    steps:
      - code: tar -czf
        says: Creates a compressed archive, whose name must come straight after the f.
      - code: accounts.tar.gz accounts
        says: The archive is named first, then the folder to pack with all that is in it.
    alternative: tar -cf - accounts | gzip > accounts.tar.gz
    wrong:
      - answer: tar -cf accounts.tar.gz accounts
        why: Without z nothing is compressed, whatever the name says.
      - answer: gzip -r accounts
        why: That compresses each file where it lies, and makes no archive.
    commands: [tar, gzip]

  - title: Just the one file, please
    task: |
      Someone has mangled `shop/config/prices.ini`. Last night's `backup.tar.gz` holds a good copy, along with older copies of files that have been improved since.

      Put the backup's `prices.ini` back in its place. Every other file in `shop` must stay as it is now, and nothing else may be added to it.
    setup: |
      put shop/config/prices.ini "tea=$(by 240 255 199)" "cake=$(by 310 350 420)"
      put shop/config/hours.ini open=9; put shop/index.html '<h1>Autumn menu</h1>'; stub shop/offer.html
      tar -czf backup.tar.gz shop
      rm shop/offer.html; put shop/config/prices.ini tea=0 cake=; put shop/config/hours.ini open=8; put shop/index.html '<h1>New year menu</h1>'
    check: {files: [shop]}
    hints:
      - "Look before you unpack: `tar -tzf backup.tar.gz` lists what is inside."
      - "`tar -x` unpacks everything, unless you tell it which members you want."
      - After the archive's name, add the file's path exactly as the listing shows it.
    solution: tar -xzf backup.tar.gz shop/config/prices.ini
    steps:
      - code: tar -xzf backup.tar.gz
        says: Extracts from the compressed archive.
      - code: shop/config/prices.ini
        says: Takes only this member, and writes it to the same path.
    alternative: mkdir scratch && tar -xzf backup.tar.gz -C scratch && cp scratch/shop/config/prices.ini shop/config/
    wrong:
      - answer: tar -xzf backup.tar.gz
        why: Everything goes back to last night, and today's work is lost.
      - answer: tar -xzf backup.tar.gz prices.ini
        why: A member is named by its whole path in the archive.
    commands: [tar, cp]

  - title: An archive for each closed job
    task: |
      Each folder directly inside `jobs` is one piece of work. A finished one has a file called `CLOSED` at its top level.

      For each finished job NAME, make the gzip-compressed tar archive `archive/NAME.tar.gz`, then remove the job's folder. Paths inside the archive must start with `NAME/`, not `jobs/`. The `archive` folder exists. Leave the other jobs alone.
    setup: |
      mkdir archive
      for j in bridge clinic library station; do stub jobs/$j/brief.txt jobs/$j/plans/$j.dwg; done
      for j in $(by 'bridge library' clinic station); do touch jobs/$j/CLOSED; done
    check:
      files: [jobs]
      free: [archive]
      inspect:
        run: for a in archive/*; do echo "$a"; tar -tzf "$a" | grep -v '/$' | sort; tar -xzOf "$a" | sort; done
        shows: the archives and the files in them
    hints:
      - The pattern `jobs/*/CLOSED` finds the finished jobs. Each match holds the name that you need.
      - "`tar` stores paths as you give them. Either work from inside `jobs`, or use `-C jobs`."
      - From inside `jobs`, loop over `*/CLOSED`, get the name with `dirname`, and join `tar` to `rm -r` with `&&`.
    solution: |
      cd jobs
      for mark in */CLOSED; do
        name=$(dirname "$mark")
        tar -czf "../archive/$name.tar.gz" "$name" && rm -r "$name"
      done
    steps:
      - code: cd jobs
        says: From here, paths start with the job's name.
      - code: name=$(dirname "$mark")
        says: Turns bridge/CLOSED into bridge.
      - code: tar -czf "../archive/$name.tar.gz" "$name"
        says: Packs that job.
      - code: '&& rm -r "$name"'
        says: Removes the folder only if the packing worked.
    alternative: find jobs -maxdepth 2 -name CLOSED | cut -d/ -f2 | xargs -I{} sh -c 'tar -czf archive/{}.tar.gz -C jobs {} && rm -r jobs/{}'
    wrong:
      - answer: for m in jobs/*/CLOSED; do d=${m%/*}; tar -czf "archive/${d#*/}.tar.gz" "$d" && rm -r "$d"; done
        why: The paths inside start with jobs/.
      - answer: cd jobs; for n in *; do tar -czf "../archive/$n.tar.gz" "$n" && rm -r "$n"; done
        why: The open jobs are packed away too.
    commands: [tar, for, dirname, rm]
