name: meson
category: development-git
level: Advanced
tier: 3
summary: Set up and drive a Ninja build from a readable project file
keywords: [meson.build, build system, configure project, gnome, compile from source]
syntax: meson SUBCOMMAND [OPTION]... [BUILDDIR]
description: >-
  Configures a project described in meson.build, keeping everything generated in a separate folder.
package: meson
subcommands:
  - name: setup
    meaning: Configure a build folder
  - name: compile
    meaning: Build the project
    flags:
      - flag: -C
        value: DIR
        meaning: Use this build folder
  - name: test
    meaning: Run the tests
  - name: configure
    meaning: Show or change options
  - name: install
    meaning: Copy the built files into place
examples:
  - code: meson setup build
    explain: Set up the folder build for a Ninja-backed project
  - code: meson compile -C build
    explain: Compile the project that was set up in build
    also:
      - ninja -C build
  - code: meson configure build
    explain: Show the project options of the folder build
tips:
  - The default is a debug build; add --buildtype=release at set-up for one that you will ship.
related: [pkg-config, cmake, ninja, make]
twins: [cmake, ninja, make]
