name: stty
category: bash-shell
level: Advanced
tier: 3
summary: Show or change the terminal's line settings and control keys
keywords: [hide typing, terminal size, baud rate, ctrl+s freeze, backspace key, raw mode,
  terminal frozen after Ctrl+S, backspace does not work]
syntax: stty [-F DEVICE] [SETTING]...
description: >-
  Controls the layer between keyboard and program: whether typing is echoed, and which keys
  interrupt, suspend or erase. A dash before a setting turns it off.
package: coreutils
flags:
- {flag: '-a, --all', meaning: Show every setting in readable form}
- {flag: '-g, --save', meaning: Print the settings as a string that can restore them}
- {flag: '-F, --file', value: DEVICE, meaning: Work on this device instead of your terminal}
examples:
- code: stty -a
  explain: Show all the terminal's settings, control keys included
- code: stty size
  explain: Print the terminal's rows and columns
- code: stty sane
  explain: Put the terminal's line settings back to reasonable values
tips:
- A terminal that seems frozen has often had Ctrl+S pressed. Ctrl+Q frees it, and the setting -ixon prevents it.
related: [reset, tty, tput, bind]
twins: [reset]
