name: select
category: scripting
level: Advanced
tier: 3
summary: Offer a numbered menu and loop on the user's choice
keywords: [pick from list, interactive menu, prompt options, choose, PS3]
syntax: select NAME in WORD...; do COMMANDS; done
description: >-
  Prints the words with numbers, asks for one, and runs the body with the chosen word in your
  variable. It asks again until you break out.
package: bash
examples:
- code: select drink in tea coffee; do echo "$drink"; break; done
  explain: Offer a menu of tea and coffee, print the choice from the variable drink, and stop
- code: select f in *.txt; do wc -l "$f"; break; done
  explain: Offer a menu of the .txt files as the variable f, count that file's lines, and stop
- code: select n in one two; do echo "$REPLY"; done
  explain: Keep offering a menu of one and two as the variable n, printing what was actually typed
tips:
- A number that is not on the menu leaves the variable empty. The prompt comes from PS3.
related: [read, case, whiptail, fzf]
twins: [whiptail]
