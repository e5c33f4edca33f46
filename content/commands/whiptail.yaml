name: whiptail
category: scripting
level: Advanced
tier: 3
summary: Show dialogue boxes and menus from a shell script
keywords: [text interface, tui, yes no box, message box, input form]
syntax: whiptail [OPTION]... BOX TEXT HEIGHT WIDTH
description: >-
  Draws the kind of full-screen question that Debian's installer uses. A yes or no comes back as the
  exit status, and typed or chosen text on standard error.
package: whiptail
flags:
- {flag: --msgbox, value: TEXT, meaning: Show a message with an OK button}
- {flag: --yesno, value: TEXT, meaning: Ask a question with two buttons}
- {flag: --inputbox, value: TEXT, meaning: Ask for a line of text}
- {flag: --menu, value: TEXT, meaning: Offer a list to choose from}
- {flag: --title, value: TEXT, meaning: Put a heading on the box}
examples:
- code: whiptail --msgbox Done 8 30
  explain: Show the message Done in a box 8 high and 30 wide
- code: whiptail --yesno 'Continue?' 8 30
  explain: Ask Continue? with two buttons in a box 8 high and 30 wide
- code: whiptail --inputbox Name 8 30
  explain: Ask for text under the label Name in a box 8 high and 30 wide
tips:
- To capture an answer with $(...), swap the two outputs by adding 3>&1 1>&2 2>&3.
related: [select, read, tput]
twins: [select]
