name: sensors
category: disks-hardware
level: Novice
tier: 2
summary: Show temperatures, fan speeds and voltages
keywords: [cpu temperature, overheating, fan rpm, thermal, how hot, fan speed]
syntax: sensors [OPTION]... [CHIP]...
description: >-
  Prints the current readings of the monitoring chips in the processor, motherboard and drives.
package: lm-sensors
flags:
  - flag: -f, --fahrenheit
    meaning: Use degrees F in place of C
  - flag: -j
    meaning: Print JSON
  - flag: -A, --no-adapter
    meaning: Leave out the bus line of each chip
examples:
  - code: sensors
    explain: Show all temperature and fan readings
  - code: sensors -f
    explain: Show hardware temperatures in Fahrenheit
  - code: sensors -j
    explain: Print temperature and fan readings as JSON
tips:
  - If little appears, run sudo sensors-detect once to find the modules. Virtual machines usually
    have nothing to show.
related: [watch, smartctl, stress-ng]
