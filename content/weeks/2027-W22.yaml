theme: The environment
blurb: Programs take their settings from variables, and the shell finds programs through PATH.
scenarios:
  - title: Switch on the detail
    task: |
      `bin/forecast` prints a one-line summary. If it finds the environment variable `DETAIL` set to `full`, it prints the whole forecast.

      Run `bin/forecast` so that it prints the whole forecast. Do not change the program.
    setup: |
      put bin/forecast <<EOF
      #!/bin/bash
      echo 'Today: $(by showers sunny foggy)'
      if [ "\$DETAIL" = full ]; then
        echo 'High: $(by 16 23 11) C'
        echo 'Wind: $(by south-west east calm)'
      fi
      EOF
      chmod +x bin/forecast
    check: {output: ordered}
    hints:
      - A variable that you set in the shell stays in the shell, unless it is passed on.
      - "`export` passes it to every later command. An assignment just before a command passes it to that one only."
      - Write `NAME=value`, with no spaces round the equals sign, then a space and the program's path.
    solution: DETAIL=full bin/forecast
    steps:
      - code: DETAIL=full
        says: Before a command, this sets the variable for that command alone.
      - code: bin/forecast
        says: Finds the variable in its environment.
    alternative: export DETAIL=full; bin/forecast
    wrong:
      - answer: DETAIL=full; bin/forecast
        why: The semicolon makes it a shell variable, which the program never sees.
      - answer: bin/forecast DETAIL=full
        why: After the command, it is only an argument.
    commands: [env, export]

  - title: Settings from a file
    task: |
      `bin/connect` reads its settings from environment variables, and prints what it would connect to. The settings are in `staging.env`, as shell assignments with some comments.

      Run `bin/connect` with every variable from `staging.env` in its environment, so that it prints the full details. Do not change either file.
    setup: |
      put staging.env '# Settings for the staging database' DB_HOST=$(by db1 db7 pg2).example.com DB_PORT=$(by 5432 5433 6432) '' '# Shown in the list of connections' "DB_LABEL=\"$(by 'staging copy' 'test run' 'load trial')\""
      put bin/connect '#!/bin/bash' 'echo "host: ${DB_HOST:-not set}"' 'echo "port: ${DB_PORT:-not set}"' 'echo "label: ${DB_LABEL:-not set}"'; chmod +x bin/connect
    check: {output: ordered}
    hints:
      - "`source` runs a file's lines in your own shell. That sets the variables, but does not export them."
      - The shell has an option that exports every variable as it is assigned.
      - Turn it on with `set -a`, then source the file, then run the program.
    solution: set -a; source ./staging.env; set +a; bin/connect
    steps:
      - code: set -a
        says: From here on, each assignment is exported.
      - code: source ./staging.env
        says: Runs the assignments in this shell, which deals with the quotes and comments.
      - code: set +a
        says: Turns the option off again.
    alternative: grep '^[A-Z]' staging.env | xargs sh -c 'env "$@" bin/connect' sh
    wrong:
      - answer: source ./staging.env; bin/connect
        why: The variables are set but not exported.
      - answer: export $(grep -v '^#' staging.env); bin/connect
        why: The label is split at its space, and keeps a quote mark.
    commands: [source, set, export, env]

  - title: Which one would run?
    task: |
      The nightly job uses a different `report` program from the one that you expect. The job's search path is in `path.txt`: one line of folders joined by colons, as in `PATH`.

      Print the full path of every executable regular file called `report` in those folders, in the order that the folders are listed, one a line. Some folders do not exist, and some hold a `report` that could not be run.
    setup: |
      set -- $(by 'local old team vendor beta' 'vendor team beta local old' 'beta local vendor old team')
      stub tools/{$1,$2,$4}/report tools/$3/report/README tools/$5/cleanup tools/spare/report
      chmod +x tools/{$2,$4,spare}/report
      t=/home/learner/tools; put path.txt $t/$1:$t/gone:$t/$4:$t/$3:$t/$5:$t/$2
    check: {output: ordered}
    hints:
      - Split the line at its colons, and look in each folder in turn.
      - "`tr : '\\n'` puts each folder on a line of its own."
      - Test `$folder/report` with both `-f` and `-x`. A folder passes `-x` as well.
    solution: |
      tr : '\n' < path.txt | while read -r folder; do
        if [ -f "$folder/report" ] && [ -x "$folder/report" ]; then echo "$folder/report"; fi
      done
    steps:
      - code: "tr : '\\n' < path.txt"
        says: Turns the search path into one folder a line, in order.
      - code: '[ -f "$folder/report" ]'
        says: It must be a regular file.
      - code: '[ -x "$folder/report" ]'
        says: And you must be allowed to run it. The first one printed is the one that the job gets.
    alternative: PATH=$(cat path.txt); type -ap report
    wrong:
      - answer: find ~/tools -name report -type f -perm -u+x
        why: It ignores the search path, and finds a copy in a folder that is not on it.
      - answer: "for d in $(tr : ' ' < path.txt); do [ -x $d/report ] && echo $d/report; done"
        why: A folder called report passes -x too.
    commands: [type, test, tr, while]
