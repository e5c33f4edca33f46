name: ninja
category: development-git
level: Advanced
tier: 3
summary: Run generated build files as fast as possible
keywords: [fast build, incremental, parallel compile, build.ninja, build runner]
syntax: ninja [OPTION]... [TARGET]...
description: >-
  A minimal build runner whose input is written by CMake or Meson, not by hand.
package: ninja-build
flags:
  - flag: -C
    value: DIR
    meaning: Go to this folder first
  - flag: -j
    value: COUNT
    meaning: Run this many steps at once
  - flag: -n
    meaning: Pretend to run the steps
  - flag: -t
    value: TOOL
    meaning: Run a helper such as clean or targets
examples:
  - code: ninja -C build
    explain: Run the generated fast build in the folder build
  - code: ninja -j 2
    explain: Run the generated fast build with only 2 jobs
  - code: ninja -t clean
    explain: Remove the built files with the tool clean
    destructive: true
tips:
  - It uses every core by default, so lower -j if a C++ build exhausts your memory.
related: [gcc, make, cmake, meson]
twins: [make, cmake, meson]
