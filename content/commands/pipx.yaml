name: pipx
category: package-management
level: Novice
tier: 3
summary: Install Python applications, each in its own environment
keywords: [python cli tools, isolated, externally managed environment, global install, python program]
syntax: pipx SUBCOMMAND [OPTION]... [PACKAGE]
description: >-
  Gives each Python program a private virtual environment and puts its commands on your PATH, so
  that tools never clash.
package: pipx
subcommands:
  - name: install
    meaning: Add an application
  - name: run
    meaning: Try one from a temporary environment
  - name: list
    meaning: Show what is installed
  - name: upgrade-all
    meaning: Update every application
  - name: uninstall
    meaning: Remove an application
  - name: ensurepath
    meaning: Add its command folder to PATH
examples:
  - code: pipx install httpie
    explain: Install the Python application httpie in its own environment
  - code: pipx run black project
    explain: Run black on project from a temporary Python environment
  - code: pipx upgrade-all
    explain: Upgrade every isolated Python application
tips:
  - It is for programs that you run. A library installed this way cannot be imported by your own
    scripts.
related: [python, npx, pip]
twins: [pip]
