name: pkg-config
category: development-git
level: Advanced
tier: 3
summary: Print the compiler and linker flags that a library needs
aliases: [pkgconf]
keywords: [cflags, library version, include path, pc file, dev package]
syntax: pkg-config [OPTION]... LIBRARY...
description: >-
  Looks up where a library's headers and binaries are, so that build scripts need no fixed paths.
package: pkgconf
flags:
  - flag: --cflags
    meaning: Print what the compiler needs
  - flag: --libs
    meaning: Print what the linker needs
  - flag: --modversion
    meaning: Print the library's release number
  - flag: --exists
    meaning: Answer through the exit status alone
examples:
  - code: pkg-config --cflags --libs zlib
    explain: Print the compiler and linker flags for zlib
  - code: pkg-config --modversion openssl
    explain: Print the version of the development library openssl
  - code: pkg-config --exists libcurl
    explain: Silently test that the development library libcurl is present
tips:
  - '"Not found" for a library that you have means that its -dev package is missing.'
related: [gcc, make, ldconfig]
