name: nm
category: development-git
level: Advanced
tier: 3
summary: List the symbols in an object file or library
keywords:
  [
    symbol table,
    exported functions,
    undefined reference,
    defined where,
    function names in binary
  ]
syntax: nm [OPTION]... FILE...
description: >-
  Shows the functions and variables that a compiled file defines or expects from elsewhere.
package: binutils-common
flags:
  - flag: -D, --dynamic
    meaning: Read the table used for shared linking
  - flag: -u, --undefined-only
    meaning: Keep those expected from elsewhere
  - flag: -C, --demangle
    meaning: Make C++ names readable
examples:
  - code: nm util.o
    explain: List the symbols of util.o
  - code: nm -D libutil.so
    explain: List the dynamic symbols of libutil.so
  - code: nm -u main.o
    explain: List only the undefined symbols of main.o
tips:
  - T marks code defined here, U something needed from elsewhere, and a small t a function private
    to the file.
related: [c++filt, strip, readelf, objdump]
twins: [readelf, objdump]
