theme: Editing without an editor
blurb: Change settings from the command line with sed, and change only the ones that you mean to.
scenarios:
  - title: The database has moved
    task: |
      The database now lives on a new machine, but `app.conf` still names the old one, in some lines more than once.

      In `app.conf` itself, replace every `olddb` with `newdb`. Change nothing else.
    setup: |
      put app.conf "name = $(by bookings library rota)" 'primary = olddb:5432' "replicas = olddb:$(by 5433 6001 7010), olddb:5434" "pool = $(by 10 25 4)" 'report_url = postgres://olddb/reports'
    check: {files: [app.conf]}
    hints:
      - '`sed ''s/OLD/NEW/'' FILE` prints the file with a replacement made.'
      - On its own it changes only the first match in each line. A `g` after the last slash changes them all.
      - When the output looks right, add `-i` to save the change in the file.
    solution: sed -i 's/olddb/newdb/g' app.conf
    steps:
      - code: sed -i
        says: Edits the file in place instead of printing it.
      - code: s/olddb/newdb/g
        says: Replaces every match in each line.
    alternative: awk '{gsub(/olddb/, "newdb"); print}' app.conf > app.tmp && mv app.tmp app.conf
    wrong:
      - answer: sed -i 's/olddb/newdb/' app.conf
        why: Without g, the second replica keeps the old name.
      - answer: sed 's/olddb/newdb/g' app.conf > app.conf
        why: The shell empties the file before sed can read it.
    commands: [sed]

  - title: Switch off password sign-in
    task: |
      Everyone has a key now, so passwords can go. `sshd_config` has one line for the setting. It starts with `PasswordAuthentication` or, if it is commented out, with `#PasswordAuthentication`, and its value may be anything.

      In the file, turn that line into exactly `PasswordAuthentication no`. Your answer must work for both forms. Leave all other lines alone, including comments that mention the setting.
    setup: |
      put sshd_config "Port $(by 22 $'2222\nUsePAM yes' 22)" '#PermitRootLogin prohibit-password' 'PubkeyAuthentication yes' '# Set PasswordAuthentication yes only while setting up.' "$(by '#PasswordAuthentication yes' 'PasswordAuthentication yes' '#PasswordAuthentication no')" "X11Forwarding $(by yes no yes)"
    check: {files: [sshd_config]}
    hints:
      - Match the whole line from its start, and replace all of it.
      - '`^` is the start of a line, and `.*` is the rest. With `sed -E`, `#?` is a hash that may be missing.'
      - The pattern is `^#?PasswordAuthentication .*`. Use it in an `s` command, with `-i`.
    solution: sed -i -E 's/^#?PasswordAuthentication .*/PasswordAuthentication no/' sshd_config
    steps:
      - code: sed -i -E
        says: Edits in place, with extended patterns.
      - code: ^#?PasswordAuthentication .*
        says: Matches a line that starts with the setting, with or without a hash.
      - code: /PasswordAuthentication no/
        says: The text that takes its place.
    alternative: sed -i '/^#*PasswordAuthentication/c PasswordAuthentication no' sshd_config
    wrong:
      - answer: sed -i 's/PasswordAuthentication yes/PasswordAuthentication no/' sshd_config
        why: The hash stays, so the line has no effect, and the note above it is changed too.
      - answer: sed -i 's/^#PasswordAuthentication.*/PasswordAuthentication no/' sshd_config
        why: It does nothing when the line is not commented out.
    commands: [sed]

  - title: One timeout among many
    task: |
      The cache needs more patience. `services.ini` has sections headed like `[cache]`, and several have a line such as `timeout = 30`. The order of the sections and the values differ from server to server.

      In the file, change the `timeout` line of the `[cache]` section to `timeout = 120`. Leave every other line as it is, including keys such as `idle_timeout`.
    setup: |
      for name in $(by 'web cache cache-warmer mail' 'cache mail web cache-warmer' 'cache-warmer web mail cache'); do
        roll idle 200 900; pick wait 30 30 45
        printf '%s\n' "[$name]" "host = $name.example.com"
        if [[ $name == cache || $name == web ]]; then echo "idle_timeout = $idle"; fi
        printf '%s\n' "timeout = $wait" ''
      done > services.ini
    check: {files: [services.ini]}
    hints:
      - Limit the replacement to the lines from the section's heading to the next heading.
      - A sed command can take a range, `/FROM/,/TO/`. Square brackets in a pattern need a backslash.
      - The range is `/^\[cache\]/,/^\[/`. Follow it with an `s` command whose pattern starts with `^timeout`.
    solution: sed -i '/^\[cache\]/,/^\[/ s/^timeout = .*/timeout = 120/' services.ini
    steps:
      - code: /^\[cache\]/,/^\[/
        says: Covers the lines from this heading to the next, or to the end of the file.
      - code: s/^timeout = .*/timeout = 120/
        says: Rewrites the line that starts with this key.
    alternative: awk '/^\[/ {section = $0} section == "[cache]" && $1 == "timeout" {$3 = 120} {print}' services.ini > new.ini && mv new.ini services.ini
    wrong:
      - answer: sed -i 's/^timeout = .*/timeout = 120/' services.ini
        why: That changes every section.
      - answer: sed -i '/^\[cache\]/,/^\[/ s/timeout = .*/timeout = 120/' services.ini
        why: Without the ^, idle_timeout is changed too.
    commands: [sed, awk]
