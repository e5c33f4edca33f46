name: hg
category: development-git
level: Intermediate
tier: 3
summary: Track changes in a Mercurial repository
keywords: [mercurial, version control, changeset, distributed, source control]
syntax: hg SUBCOMMAND [OPTION]... [FILE]...
description: >-
  A distributed version control system much like Git, with a smaller set of commands and no staging
  area.
package: mercurial-common
subcommands:
  - name: clone
    meaning: Copy a repository
  - name: status, st
    meaning: Show local changes
  - name: commit, ci
    meaning: Record changes
    flags:
      - flag: -m, --message
        value: TEXT
        meaning: Give the description without opening an editor
  - name: pull
    meaning: Download new changesets
    flags:
      - flag: -u, --update
        meaning: Bring the working files up to date too
  - name: push
    meaning: Upload changesets
examples:
  - code: hg clone https://example.com/repo
    explain: Copy the Mercurial repository at https://example.com/repo
  - code: hg commit -m 'Fix typo'
    explain: Record a Mercurial changeset with the message Fix typo
  - code: hg pull -u
    explain: Download Mercurial changesets and update the working files
tips:
  - A plain pull leaves your files untouched, like git fetch.
related: [diff, git, svn]
twins: [git, svn]
