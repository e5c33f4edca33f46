name: gem
category: package-management
level: Novice
tier: 3
summary: Install and list Ruby libraries
keywords: [rubygems, ruby packages, install rails, library, ruby dependency]
syntax: gem SUBCOMMAND [OPTION]... [NAME]...
description: >-
  Ruby's package manager, for single libraries and tools. Inside a project, bundle drives it for you.
package: ruby3.1
subcommands:
  - name: install
    meaning: Add a library
  - name: uninstall
    meaning: Remove a library
  - name: list
    meaning: Show what is installed
  - name: update
    meaning: Install newer versions
  - name: environment, env
    meaning: Show the paths and settings in use
examples:
  - code: gem install rake
    explain: Install the Ruby library rake
  - code: gem list
    explain: List the installed Ruby libraries
  - code: gem uninstall rake
    explain: Remove the Ruby library rake
    destructive: true
tips:
  - If it cannot build a native extension, install ruby-dev and build-essential and try again.
related: [ruby, pip, bundle]
twins: [bundle]
