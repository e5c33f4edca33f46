name: gofmt
category: development-git
level: Intermediate
tier: 3
summary: Lay out Go source in the one standard style
keywords: [golang formatter, indent, tidy code, style check, beautify]
syntax: gofmt [OPTION]... [PATH]...
description: >-
  Formats Go code the way that all Go projects expect. It has no style settings to argue over.
package: golang-go
flags:
  - flag: -w
    meaning: Save the result over the file
  - flag: -l
    meaning: Name the files that would change
  - flag: -d
    meaning: Show the changes as a diff
  - flag: -s
    meaning: Simplify constructs too
examples:
  - code: gofmt -w main.go
    explain: Reformat main.go in place
    destructive: true
  - code: gofmt -l .
    explain: List the badly formatted Go files under this folder
  - code: gofmt -d main.go
    explain: Show as a diff how main.go would be reformatted
tips:
  - The -l check succeeds even when it names files, so in a script test that its output is empty.
related: [go, black, clang-format]
