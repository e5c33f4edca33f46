name: black
category: development-git
level: Novice
tier: 3
summary: Reformat Python source in one fixed style
keywords: [python formatter, pep 8, tidy code, style check, beautify]
syntax: black [OPTION]... PATH...
description: >-
  Rewrites the layout of Python files in place and confirms that their meaning has not changed.
package: black
flags:
  - flag: --check
    meaning: Only report whether files would change
  - flag: --diff
    meaning: Show the changes without making them
  - flag: -l, --line-length
    value: WIDTH
    meaning: Wrap at this column in place of 88
examples:
  - code: black project/src/server.py
    explain: Reformat project/src/server.py in place
    destructive: true
  - code: black --check project
    explain: Check the Python formatting under project without changing it
  - code: black -l 100 project
    explain: Reformat the Python files under project to a line length of 100
    destructive: true
tips:
  - Leave a trailing comma after the last item and it keeps that list one item to a line.
related: [python, pytest, gofmt]
