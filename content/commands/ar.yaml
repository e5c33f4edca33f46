name: ar
category: development-git
level: Advanced
tier: 3
summary: Bundle object files into a static library
keywords: [static library, .a file, archive objects, unpack deb, create lib]
syntax: ar OPERATION[MODIFIERS] ARCHIVE [MEMBER]...
description: >-
  Makes and opens the plain archives used for .a libraries and as the outer layer of .deb files. The
  letters rcs create, t lists and x extracts.
package: binutils-common
examples:
  - code: ar rcs libutil.a util.o
    explain: Create the indexed static library libutil.a from util.o
  - code: ar t libutil.a
    explain: List the members of libutil.a
  - code: ar x libutil.a
    explain: Extract all members of libutil.a
tips:
  - Call the file libNAME.a, and the linker will find it from -lNAME.
related: [ld, nm, gcc]
