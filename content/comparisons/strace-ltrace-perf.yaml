title: Looking inside a running program
commands:
  - name: strace
    purpose: Shows its requests to the kernel.
    keyFlags: -p, -f, -e
    pickWhen: It fails or hangs over a file, permission or connection.
  - name: ltrace
    purpose: Shows its calls into shared libraries.
    keyFlags: -c, -e, -p
    pickWhen: The interesting work never reaches the kernel.
  - name: perf
    purpose: Samples where its CPU time goes.
    keyFlags: stat, record, report
    pickWhen: It works but is slow.
