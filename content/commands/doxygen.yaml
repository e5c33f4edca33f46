name: doxygen
category: development-git
level: Advanced
tier: 3
summary: Generate reference documentation from source comments
keywords: [api docs, c++ documentation, html reference, doc comments, document code]
syntax: doxygen [OPTION] [CONFIG]
description: >-
  Reads specially marked comments in C, C++ and other languages and builds cross-linked pages from
  them.
package: doxygen
flags:
  - flag: -g
    meaning: Write a starter configuration
  - flag: -u
    meaning: Bring an old configuration up to date
  - flag: -s
    meaning: Leave the comments out of the configuration written
examples:
  - code: doxygen -g
    explain: Create a starter Doxyfile
  - code: doxygen Doxyfile
    explain: Build the documentation described by Doxyfile
    also:
      - doxygen
  - code: doxygen -u Doxyfile
    explain: Upgrade Doxyfile to the current format
tips:
  - If the pages come out empty, set RECURSIVE and EXTRACT_ALL to YES.
related: [ctags, pandoc, make]
