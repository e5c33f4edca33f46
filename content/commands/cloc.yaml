name: cloc
category: development-git
level: Novice
tier: 3
summary: Count lines of code by language
keywords: [source lines, project size, sloc, comments, code statistics]
syntax: cloc [OPTION]... PATH...
description: >-
  Tallies code, comment and blank lines separately for each language in a project.
package: cloc
flags:
  - flag: --by-file
    meaning: Give a row to every source file
  - flag: --exclude-dir
    value: NAMES
    meaning: Skip folders with these names
  - flag: --json
    meaning: Print machine-readable output
examples:
  - code: cloc project
    explain: Count the lines of code in project by language
  - code: cloc --by-file project/src
    explain: Count the lines of code in each file of project/src
  - code: cloc --exclude-dir=build project
    explain: Count the lines of code in project, skipping build folders
tips:
  - Add --vcs=git to count only tracked files and leave downloaded dependencies out.
related: [git, du, wc]
twins: [wc]
