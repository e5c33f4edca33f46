name: ccache
category: development-git
level: Advanced
tier: 3
summary: Speed up recompiling by reusing earlier results
keywords: [compiler cache, faster builds, rebuild, hit rate, slow compile]
syntax: ccache COMPILER [ARG]... | OPTION
description: >-
  Sits in front of a C or C++ compiler and returns a stored object file when the same input is
  compiled again.
package: ccache
flags:
  - flag: -s, --show-stats
    meaning: Print hits, misses and space used
  - flag: -M, --max-size
    value: SIZE
    meaning: Limit the space used
  - flag: -C, --clear
    meaning: Empty the store
examples:
  - code: ccache -s
    explain: Show the compiler cache's statistics
  - code: ccache -M 10G
    explain: Limit the compiler cache to 10G
  - code: ccache -C
    explain: Empty the compiler cache
    destructive: true
tips:
  - On Debian, put /usr/lib/ccache first in PATH and builds use it with no other change.
related: [gcc, make, cmake]
