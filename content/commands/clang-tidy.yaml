name: clang-tidy
category: development-git
level: Advanced
tier: 3
summary: Find likely bugs and dated idioms in C and C++ source
keywords: [linter, static analysis, modernise, code quality, find bugs]
syntax: clang-tidy [OPTION]... FILE... [-- COMPILER-OPTIONS]
description: >-
  Analyses code with a real compiler front end and can apply many of its own suggestions.
package: clang-tidy-14
flags:
  - flag: -p
    value: DIR
    meaning: Read compile_commands.json from this folder
  - flag: --checks
    value: LIST
    meaning: Choose the rules by pattern
  - flag: --fix
    meaning: Apply the suggested changes
  - flag: --list-checks
    meaning: Print the rules that are on
examples:
  - code: clang-tidy -p build main.cpp
    explain: Lint main.cpp using the compile commands in build
  - code: clang-tidy --checks='bugprone-*' main.cpp
    explain: Lint main.cpp with the checks bugprone-* added
  - code: clang-tidy --fix main.cpp
    explain: Lint main.cpp and apply the suggested fixes
    destructive: true
tips:
  - It needs your real compiler flags; CMake writes them out with CMAKE_EXPORT_COMPILE_COMMANDS=ON.
related: [clang, clang-format, cmake, shellcheck]
