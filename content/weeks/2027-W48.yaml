theme: Not what it seems
blurb: A name is only a label. Find out what really lies behind it.
scenarios:
  - title: Which editor is it really?
    task: |
      `bin/editor` is a symbolic link, and what it points to is another link. You want to know which program you end up with.

      Print the absolute path of the real file at the end of the chain that starts at `bin/editor`. Print only that path.
    setup: |
      e=$(by nano vim micro); stub opt/$e-$(by 7.2 9.0 2.0)/$e opt/ed-1.19/ed; mkdir bin choices
      ln -s $e-$(by 7.2 9.0 2.0) opt/$e; ln -s ../opt/$e/$e choices/editor; ln -s ../choices/editor bin/editor
    check: {output: ordered}
    hints:
      - "`ls -l bin` shows only the first step of the chain."
      - "`readlink` prints where a link points. One of its options follows every step."
      - The option is `-f`. The command `realpath` does the same job.
    solution: readlink -f bin/editor
    steps:
      - code: readlink -f
        says: Follows every link on the way, and prints an absolute path.
      - code: bin/editor
        says: Where the chain starts.
    alternative: realpath bin/editor
    wrong:
      - answer: readlink bin/editor
        why: Without -f it takes only one step.
      - answer: echo "$PWD/bin/editor"
        why: That is the path of the link itself.
    commands: [readlink, realpath]

  - title: Rescued without their names
    task: |
      A recovery tool has saved what it could into `rescued`, with made-up names and unreliable endings. Some of the files are really gzip-compressed, and you want to look at those first.

      Print the path of every file in `rescued` whose contents are gzip data, whatever it is called. One path a line, starting with `rescued/`, in any order.
    setup: |
      mkdir rescued; set -- $(by 'z t t z t z' 't z t t z t' 'z z t t z t')
      for name in f001.dat f002.txt f003.gz f004.jpg gzip-notes.txt f006.gz; do
        if [ $1 = z ]; then echo "Recovered text of $name" | gzip > rescued/$name; else put rescued/$name "Recovered text of $name"; fi; shift
      done
    check: {output: unordered}
    hints:
      - "`file` looks inside a file to tell what it is."
      - Run it on `rescued/*`, and keep the lines that describe gzip data. One file has that word in its name.
      - Search for `gzip compressed`, then cut each line at the colon.
    solution: |
      file rescued/* | grep 'gzip compressed' | cut -d: -f1
    steps:
      - code: file rescued/*
        says: Prints each path, a colon and what the contents look like.
      - code: grep 'gzip compressed'
        says: Matches the description, and not a name that happens to hold "gzip".
      - code: "cut -d: -f1"
        says: Keeps the path.
    alternative: for f in rescued/*; do gzip -t < "$f" 2>/dev/null && echo "$f"; done
    wrong:
      - answer: ls rescued/*.gz
        why: The endings are made up. One of these is plain text, and others are missed.
      - answer: "file rescued/* | grep gzip | cut -d: -f1"
        why: It matches the name gzip-notes.txt as well.
    commands: [file, grep, cut, gzip]

  - title: What would deleting free?
    task: |
      The folders in `snapshots` share their unchanged files through hard links, so one file can have a name in several. Deleting a name frees nothing while another name remains. No file has two names within one snapshot.

      Print how many bytes of file contents would really be freed by deleting `snapshots/monday`. Count regular files only, at any depth, by their exact sizes. Print only the number, and delete nothing.
    setup: |
      mkdir -p snapshots/{tuesday,wednesday}
      for f in mail.db notes.txt photos/a.jpg photos/b.jpg photos/c.jpg; do roll size 2000 60000; blob snapshots/monday/$f $size; done
      for f in $(by 'notes.txt photos/a.jpg' 'mail.db photos/c.jpg' photos/b.jpg); do
        mkdir -p snapshots/tuesday/photos; ln snapshots/monday/$f snapshots/tuesday/$f
      done
      f=$(by photos/c.jpg notes.txt mail.db); mkdir snapshots/wednesday/photos; ln snapshots/monday/$f snapshots/wednesday/$f
      blob snapshots/tuesday/new.db 9000
    check: {output: ordered}
    hints:
      - The second column of `ls -l` counts a file's names. Only a file with a single name would be freed.
      - "`find` tests that count with `-links`, and `-printf '%s\\n'` prints a size in bytes."
      - Print the sizes of the files with `-links 1`, and add them up with `awk`.
    solution: find snapshots/monday -type f -links 1 -printf '%s\n' | awk '{sum += $1} END {print sum}'
    steps:
      - code: -type f -links 1
        says: Keeps files that have no name anywhere else.
      - code: -printf '%s\n'
        says: Prints the size of each in bytes.
      - code: awk '{sum += $1} END {print sum}'
        says: Adds them up.
    alternative: find snapshots/monday -type f -links 1 -exec cat {} + | wc -c
    wrong:
      - answer: du -sb snapshots/monday | cut -f1
        why: That counts the shared files too, and they would stay.
      - answer: find snapshots/monday -type f -links +1 -printf '%s\n' | awk '{s += $1} END {print s}'
        why: Those are the shared files, the very ones that would not be freed.
    commands: [find, awk, ls]
