title: Listing hardware
commands:
  - name: lscpu
    purpose: Describes the processor.
    keyFlags: -e, -C
    pickWhen: You want cores, architecture or instruction sets.
  - name: lspci
    purpose: Lists internal cards and controllers.
    keyFlags: -k, -nn
    pickWhen: You are chasing a graphics or network driver.
  - name: lsusb
    purpose: Lists what is plugged into USB.
    keyFlags: -t, -v
    pickWhen: A peripheral is not being recognised.
  - name: lshw
    purpose: Reports on everything at once.
    keyFlags: -short, -class
    pickWhen: You need a full inventory.
