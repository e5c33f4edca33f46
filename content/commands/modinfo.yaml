name: modinfo
category: system-administration
level: Advanced
tier: 3
summary: Show a kernel module's file, licence and parameters
keywords: [driver details, module options, firmware needed, driver version, about a driver]
syntax: modinfo [OPTION]... MODULE...
description: >-
  Reads the description stored in a module, whether or not it is loaded.
  Use it to learn which settings a driver accepts or what firmware files it needs before you load it.
package: kmod
flags:
  - flag: -p, --parameters
    meaning: List only the settings it accepts
  - flag: -n, --filename
    meaning: Print only its path
  - flag: -F, --field
    value: FIELD
    meaning: Print only the named item
examples:
  - code: modinfo e1000e
    explain: Show all details of the kernel module e1000e
  - code: modinfo -p loop
    explain: List the parameters of the module loop
  - code: modinfo -F firmware iwlwifi
    explain: Print the firmware field of the module iwlwifi
tips:
  - It lists what can be set. The values in force are under /sys/module/NAME/parameters.
related: [lsmod, modprobe]
