theme: The big tidy
blurb: "Empty files, stale caches and folders that nobody owns any more: out they go, carefully."
scenarios:
  - title: Scans with nothing in them
    task: |
      Whenever the scanner jams, it still saves a file, with nothing in it. These are cluttering up `scans`.

      Delete every empty regular file under `scans`, at any depth. Keep all the folders, even empty ones.
    setup: |
      stub scans/letter-{1,2,3}.pdf scans/bills/{gas,water,phone}.pdf; mkdir scans/to-sort
      : > scans/letter-$(by 2 1 3).pdf; : > scans/bills/$(by gas phone water).pdf
    check: {files: [scans]}
    hints:
      - "`find scans -empty` lists everything that is empty. Try it, as it changes nothing."
      - That includes an empty folder. `-type f` keeps only files.
      - When the list looks right, add `-delete` at the very end.
    solution: find scans -type f -empty -delete
    steps:
      - code: -type f -empty
        says: Selects regular files with no bytes in them.
      - code: -delete
        says: Deletes each one that passed both tests.
    alternative: find scans -type f -size 0 -exec rm {} +
    wrong:
      - answer: find scans -empty -delete
        why: The empty folder to-sort goes as well.
      - answer: find scans -type f -size -2 -delete
        why: That counts in blocks of 512 bytes, so small scans are deleted too.
    commands: [find, rm]

  - title: Sweep out the caches
    task: |
      Python leaves folders called `__pycache__` all through `code`. They can always be made again, and you want them gone before you share the project.

      Delete every folder under `code` that is named exactly `__pycache__`, with all that is in it. Leave everything else.
    setup: |
      for p in code code/$(by api web cli) code/lib/$(by dates money text); do stub $p/main.py $p/__pycache__/main.pyc; done
      stub code/lib/__pycache__/index.tmp code/docs/about__pycache__.md code/vendor/driver.pyc
    check: {files: [code]}
    hints:
      - Find the folders by type and name first.
      - "`-delete` removes only empty folders, so these need `rm -r`."
      - Use `-exec rm -r {} +`. With `-prune` before it, `find` does not bother to look inside them.
    solution: find code -type d -name __pycache__ -prune -exec rm -r {} +
    steps:
      - code: -type d -name __pycache__
        says: Selects folders of exactly that name.
      - code: -prune
        says: Keeps find out of folders that are about to go.
      - code: -exec rm -r {} +
        says: Removes them with their contents.
    alternative: shopt -s globstar; rm -r code/**/__pycache__
    wrong:
      - answer: find code -name __pycache__ -delete
        why: -delete refuses a folder that is not empty.
      - answer: find code -name '*.pyc' -delete
        why: The folders stay, and vendor/driver.pyc, which is no cache, goes.
    commands: [find, rm]

  - title: Folders of closed accounts
    task: |
      Each customer has a folder in `tenants`. `active.txt` lists the accounts that are still open, one a line. A line that starts with `#` is a comment, and does not keep an account open.

      Move each folder in `tenants` whose name is not exactly a line of that list into the existing `attic` folder. Leave the open accounts, and any plain files in `tenants`, where they are.
    setup: |
      mkdir attic; stub tenants/{oak,oakfield,elm,birch,ash,ashgrove}/data.db tenants/INDEX.txt
      put active.txt '# Open accounts' $(by 'oakfield elm ash' 'oak birch ashgrove' 'oakfield ashgrove elm') willow "# $(by birch elm oak)"
    check: {files: [tenants, attic]}
    hints:
      - Loop over the folders, and look each name up in the list.
      - A plain `grep oak` also finds `oakfield`, and a comment. `-x` makes it match whole lines only.
      - Use `tenants/*/` for folders and `basename` for the name. Follow `grep -qxF` with `|| mv`.
    solution: |
      for folder in tenants/*/; do
        grep -qxF "$(basename "$folder")" active.txt || mv "$folder" attic/
      done
    steps:
      - code: tenants/*/
        says: Matches folders only.
      - code: grep -qxF "$(basename "$folder")" active.txt
        says: Quietly looks for a line that is exactly this name.
      - code: '|| mv "$folder" attic/'
        says: Moves the folder if there is none.
    alternative: find tenants -mindepth 1 -maxdepth 1 -type d -printf '%f\n' | grep -vxFf active.txt | xargs -I{} mv tenants/{} attic
    wrong:
      - answer: for d in tenants/*/; do grep -q "$(basename "$d")" active.txt || mv "$d" attic/; done
        why: oak is found inside oakfield, and birch inside a comment.
      - answer: ls tenants | grep -vxFf active.txt | xargs -I{} mv tenants/{} attic
        why: INDEX.txt is not on the list either, so it is moved.
    commands: [for, grep, mv, basename]
