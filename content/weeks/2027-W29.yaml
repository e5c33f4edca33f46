theme: Reading other people's code
blurb: You have inherited a project. Find the loose ends, rename a function and check the settings that it needs.
scenarios:
  - title: Loose ends in the source
    task: |
      The last developer left notes marked `FIXME`, in capitals, all through the folder `src` and the folders inside it. You want a list that takes you straight to each one.

      Print every line under `src` that contains `FIXME`, as `path:line number:text`, with the path starting `src/`. Any order will do.
    setup: |
      put src/main.py 'import cart' '' "# FIXME: read the port from the settings" "PORT = $(by 8000 5000 9090)"
      put src/cart/total.py 'def total(items):' "    $(by '# FIXME: rounding' '# FIXME: discounts' '# FIXME: empty baskets')" '    return sum(items)  # FIXME: add tax'
      put src/cart/$(by store saved stock).py 'rows = []' 'fixme_count = 0' '# FIXME: this is lost on restart'
      put README.md 'Search for FIXME before each release.'
    check: {output: unordered}
    hints:
      - '`grep` can search a whole folder, and it names the file of each match.'
      - '`-r` goes into folders. Another option adds the line''s number.'
      - That option is `-n`. After the options come the word and the folder.
    solution: grep -rn FIXME src
    steps:
      - code: grep -rn
        says: Searches folders to any depth, and numbers each matching line.
      - code: FIXME src
        says: What to look for, and where.
    alternative: find src -type f -exec awk '/FIXME/ {print FILENAME ":" FNR ":" $0}' {} +
    wrong:
      - answer: grep -r FIXME src
        why: The line numbers are missing.
      - answer: grep -n FIXME src/*.py
        why: That misses the files in deeper folders.
    commands: [grep]

  - title: Rename one function, no more
    task: |
      The function `getUser` is to be called `loadUser`. Other names contain the same letters, such as `getUsers` and `forgetUser`, and those must stay.

      In every `.js` file under `app`, at any depth, replace each whole word `getUser` with `loadUser`. Change no other files, and leave no backup copies in `app`.
    setup: |
      put app/users.js 'export function getUser(id) { return db.find(id); }' 'export function getUsers() { return db.all(); }' 'export function forgetUser(id) { db.drop(id); }'
      put app/pages/$(by profile account friends).js "import { getUser, getUsers } from '../users.js';" "const pair = [getUser($(by 1 7 3)), getUser(2)];" 'const people = ids.map(getUser);'
      put app/CHANGES.md '1.2: added getUser.'
    check: {files: [app]}
    hints:
      - Use `find` to choose the files and `sed -i` to edit them.
      - In a sed pattern, `\b` matches the edge of a word. Put one on each side of the name.
      - '`find app -name ''*.js'' -exec COMMAND {} +` runs a command on the files. Remember the `g` for lines with two calls.'
    solution: find app -name '*.js' -exec sed -i 's/\bgetUser\b/loadUser/g' {} +
    steps:
      - code: find app -name '*.js'
        says: Finds the JavaScript files at any depth.
      - code: s/\bgetUser\b/loadUser/g
        says: Replaces the name wherever it stands as a whole word.
    alternative: grep -rlw --include='*.js' getUser app | xargs sed -i 's/\<getUser\>/loadUser/g'
    wrong:
      - answer: find app -name '*.js' -exec sed -i 's/getUser/loadUser/g' {} +
        why: getUsers and forgetUser are changed too.
      - answer: find app -name '*.js' -exec sed -i 's/\bgetUser(/loadUser(/g' {} +
        why: The name also appears without a bracket, as in the import.
    commands: [find, sed]

  - title: Settings nobody wrote down
    task: |
      The service reads its settings as `process.env.NAME`, where a name is made of capitals, digits and underscores. `env.example` should have a `NAME=value` line for each. A line that starts with `#` does not count.

      Print each name that is used in a file under `src`, at any depth, but is not set in `env.example`. Print each once, one a line, in any order.
    setup: |
      x=$(by S3_BUCKET OAUTH2_ID I18N_DIR) y=$(by MAIL_HOST SMTP_USER QUEUE_NAME)
      put src/server.js 'listen(process.env.PORT, process.env.HOST);' "const level = process.env.LOG_LEVEL || 'info';"
      put src/lib/db.js 'connect(process.env.DB_URL, process.env.DB_PORT);' "log(process.env.LOG_LEVEL);"
      put src/lib/jobs.js "const first = process.env.$x;" "const second = process.env.$y;"
      put env.example '# Copy this file to .env' DB_URL=postgres://localhost/shop DB_PORT=5432 HOST=localhost "# $y=example" OLD_THEME=blue
    check: {output: unordered}
    hints:
      - Make two sorted lists, the names used and the names set, and compare them.
      - '`grep -rhoE ''process\.env\.[A-Z0-9_]+'' src` prints each use. `cut` can take the name from it, and from each line of the example.'
      - '`comm -23 <(FIRST) <(SECOND)` prints what is only in the first list. Use `sort -u` on both.'
    solution: comm -23 <(grep -rhoE 'process\.env\.[A-Z0-9_]+' src | cut -d. -f3 | sort -u) <(cut -d= -f1 env.example | sort -u)
    steps:
      - code: grep -rhoE 'process\.env\.[A-Z0-9_]+' src | cut -d. -f3
        says: Prints the name from every use, without file names.
      - code: cut -d= -f1 env.example
        says: 'Lists the names that are set. A comment keeps its #, so it equals no name.'
      - code: comm -23
        says: Keeps the names that are only in the first list.
    alternative: |
      for name in $(grep -rho 'env\.[A-Z0-9_]*' src | sed 's/env\.//' | sort -u); do
        grep -q "^$name=" env.example || echo "$name"
      done
    wrong:
      - answer: for n in $(grep -rhoE 'process\.env\.[A-Z0-9_]+' src | cut -d. -f3 | sort -u); do grep -q "$n" env.example || echo "$n"; done
        why: PORT is found inside DB_PORT, and a commented line counts as set.
      - answer: grep -rhoE 'process\.env\.[A-Z0-9_]+' src | cut -d. -f3 | sort -u
        why: That is every name, including those that are written down.
    commands: [grep, comm, cut]
