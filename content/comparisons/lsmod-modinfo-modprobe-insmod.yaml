title: Working with kernel modules
commands:
  - name: lsmod
    purpose: Lists the loaded modules.
    keyFlags: none
    pickWhen: You want to know whether a driver is active.
  - name: modinfo
    purpose: Describes one module.
    keyFlags: -p, -F
    pickWhen: You need its parameters or firmware.
  - name: modprobe
    purpose: Loads by name, with dependencies.
    keyFlags: -r, -n, -v
    pickWhen: The module is installed on the system.
  - name: insmod
    purpose: Loads one file and nothing else.
    keyFlags: none
    pickWhen: You have just compiled it yourself.
