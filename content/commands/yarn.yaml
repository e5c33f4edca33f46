name: yarn
category: package-management
level: Novice
tier: 3
summary: Manage JavaScript dependencies in a project with its own lock format
aliases: [yarnpkg]
keywords: [yarn.lock, node packages, workspaces, javascript, package.json]
syntax: yarn [SUBCOMMAND] [OPTION]... [PACKAGE]...
description: >-
  An alternative to npm that uses the same registry. Use it in projects that have a yarn.lock file.
package: none
subcommands:
  - name: install
    meaning: Fetch everything that the project lists
  - name: add
    meaning: Bring in a new dependency
    flags:
      - flag: -D, --dev
        meaning: Record it as needed only for development
  - name: remove
    meaning: Drop a dependency
  - name: run
    meaning: Start a script from package.json
  - name: why
    meaning: Explain what needs a package
examples:
  - code: yarn add react
    explain: Add react as a dependency of a JavaScript project
    also:
      - npm install react
      - pnpm add react
  - code: yarn add -D jest
    explain: Add jest as a development dependency
    also:
      - npm install -D jest
      - pnpm add -D jest
  - code: yarn why lodash
    explain: Explain why the JavaScript package lodash is installed
    also:
      - npm explain lodash
      - pnpm why lodash
tips:
  - Debian names the command yarnpkg, because an unrelated testing tool already had the short name.
related: [node, npm, pnpm]
twins: [npm, pnpm]
