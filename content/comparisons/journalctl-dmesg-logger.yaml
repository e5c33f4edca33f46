title: Reading and writing system logs
commands:
  - name: journalctl
    purpose: Searches messages from every service.
    keyFlags: -u, -f, -b, -p
    pickWhen: A service failed, now or on an earlier boot.
  - name: dmesg
    purpose: Prints the kernel's latest messages.
    keyFlags: -T, -w, -l
    pickWhen: The trouble is with hardware or drivers.
  - name: logger
    purpose: Adds a message of your own.
    keyFlags: -t, -p
    pickWhen: Your script should leave a record with the rest.
