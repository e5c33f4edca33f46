theme: Plumbing
blurb: Every program has two outputs. Send each one exactly where you want it.
scenarios:
  - title: Add to the diary
    task: |
      The program `bin/reading` prints one line with the greenhouse temperature. Earlier readings are collected in `diary.txt`.

      Run `bin/reading` once and add what it prints to the end of `diary.txt`. The lines already there must stay.
    setup: |
      put bin/reading '#!/bin/bash' "echo 'Thursday $(by 17.5 14.0 19.2) C'"; chmod +x bin/reading
      put diary.txt 'Monday 15.1 C' 'Tuesday 16.4 C' "Wednesday $(by 16.0 13.8 18.1) C"
    check: {files: [diary.txt]}
    hints:
      - Type `bin/reading` to run it. The shell can send what it prints to a file.
      - One `>` empties the file before writing. There is a second form that keeps what is there.
      - Put `>>` between the program and the file.
    solution: bin/reading >> diary.txt
    steps:
      - code: bin/reading
        says: Runs the program by its path.
      - code: ">> diary.txt"
        says: Adds its output to the end of the file.
    alternative: bin/reading | tee -a diary.txt
    wrong:
      - answer: bin/reading > diary.txt
        why: A single > wipes the earlier readings.
      - answer: echo bin/reading >> diary.txt
        why: That adds the program's name, and does not run it.
    commands: [bash, tee]

  - title: Results here, complaints there
    task: |
      `bin/convert` prints its results on standard output and its complaints on standard error. On the screen they come out mixed together.

      Run it so that the results go to `results.txt` and the complaints to `errors.txt`. Both files hold last week's lines, which must be replaced.
    setup: |
      put bin/convert '#!/bin/bash' "echo 'converted $(by atlas cover plan).tif'" "echo 'cannot read $(by scan-4 scan-9 proof).tif' >&2" "echo 'converted poster.tif'" "echo 'logo.tif is empty' >&2"; chmod +x bin/convert
      put results.txt 'converted leaflet.tif'; put errors.txt 'cannot read badge.tif'
    check: {files: [results.txt, errors.txt]}
    hints:
      - "The two outputs have numbers: standard output is 1 and standard error is 2."
      - "`>` redirects output 1, unless you write another number right before it."
      - Use two redirections on the same command, one with `>` and one with `2>`.
    solution: bin/convert > results.txt 2> errors.txt
    steps:
      - code: "> results.txt"
        says: Empties the file and sends standard output there.
      - code: 2> errors.txt
        says: Does the same for standard error.
    alternative: |
      { bin/convert | tee results.txt > /dev/null; } 2>&1 | cat > errors.txt
    wrong:
      - answer: bin/convert > results.txt 2>&1
        why: 2>&1 sends the complaints to the same place as the results.
      - answer: bin/convert > results.txt > errors.txt
        why: Both redirect standard output, and the last one wins.
    commands: [bash, tee]

  - title: Pipe only the errors
    task: |
      `bin/build` prints its progress on standard output and its problems on standard error. Both can mention the word `deprecated`, but only the problems matter.

      Run it so that all of its standard output is saved in `build.log`. Print only the lines of its standard error that contain `deprecated`, in the order they come, on standard output.
    setup: |
      put bin/build <<EOF
      #!/bin/bash
      echo 'compiling $(by main.c app.c core.c)'
      echo '$(by main.c:14 app.c:3 core.c:88): gets is deprecated' >&2
      echo 'checking for deprecated options: none'
      echo 'util.c:7: unused variable' >&2
      echo 'net.c:$(by 52 61 9): gethostbyname is deprecated' >&2
      echo 'linking'
      EOF
      chmod +x bin/build
    check: {output: ordered, files: [build.log]}
    hints:
      - A pipe carries only standard output, so the errors have to take its place.
      - '`2>&1` means "send 2 wherever 1 is going right now". Redirections are read from left to right.'
      - First point 2 at the pipe, and only then point 1 at the file. `grep` goes after the pipe.
    solution: bin/build 2>&1 > build.log | grep deprecated
    steps:
      - code: 2>&1
        says: Standard output is going to the pipe at this moment, so the errors go there too.
      - code: "> build.log"
        says: Moves standard output to the file. The errors stay with the pipe.
      - code: grep deprecated
        says: Sees only the errors.
    alternative: bin/build > build.log 2> /tmp/problems; grep deprecated /tmp/problems
    wrong:
      - answer: bin/build > build.log 2>&1 | grep deprecated
        why: In this order both outputs go to the file, and grep gets nothing.
      - answer: bin/build 2>&1 | tee build.log | grep deprecated
        why: The two are mixed, both in the log and in what grep sees.
    commands: [bash, grep]
