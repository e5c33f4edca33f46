name: pnpm
category: package-management
level: Intermediate
tier: 3
summary: Install Node.js packages as links to one shared store
keywords: [fast npm, save disk space, monorepo, workspaces, javascript dependencies]
syntax: pnpm [OPTION]... SUBCOMMAND [PACKAGE]...
description: >-
  Keeps a single copy of each package version on disk and links it into projects, which saves time
  and space.
package: none
flags:
  - flag: -r, --recursive
    meaning: Act in every package of the workspace
  - flag: -F, --filter
    value: NAME
    meaning: Act only in matching workspace packages
  - flag: -w, --workspace-root
    meaning: Act at the top of the workspace
subcommands:
  - name: install, i
    meaning: Fetch everything that the project lists
  - name: add
    meaning: Bring in a new dependency
  - name: run
    meaning: Start a script from package.json
  - name: store
    meaning: Inspect or prune the shared copies
examples:
  - code: pnpm add express
    explain: Add express to a project, linked from the shared store
  - code: pnpm -r run build
    explain: Run the script build recursively in every workspace package
  - code: pnpm store prune
    explain: Drop unreferenced packages from the shared Node store
    destructive: true
tips:
  - Your code can import only what package.json declares, so switching from npm may expose forgotten
    dependencies.
related: [node, npm, yarn]
twins: [npm, yarn]
