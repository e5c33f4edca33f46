name: tput
category: scripting
level: Advanced
tier: 3
summary: Send colour and cursor codes, or ask the terminal's size
keywords: [coloured output, bold text, terminal width, move cursor, terminfo]
syntax: tput [-T TYPE] CAPABILITY [PARAMETER]...
description: >-
  Looks up the right control sequence for your terminal, so that scripts need no raw escape codes.
  setaf picks a text colour, bold brightens, sgr0 undoes both, and cols gives the width.
package: ncurses-bin
flags:
- {flag: -T, value: TYPE, meaning: Assume this kind of terminal instead of the one in TERM}
- {flag: -S, meaning: Read several requests from standard input}
- {flag: -x, meaning: Keep the scrollback when clearing}
examples:
- code: tput cols
  explain: Print the terminal's width in columns
- code: tput setaf 1
  explain: Switch the text to colour number 1, red
- code: tput sgr0
  explain: Turn off all colours and text styles
- code: tput cup 5 10
  explain: Move the cursor to row 5, column 10
tips:
- Test [ -t 1 ] first, so that the codes do not end up in files and pipes.
related: [clear, stty, printf, reset]
