name: readelf
category: development-git
level: Advanced
tier: 3
summary: Show the headers and structure of an ELF file
keywords: [elf header, needed libraries, sections, binary architecture, rpath]
syntax: readelf OPTION... FILE...
description: >-
  Decodes the format of Linux programs and libraries without running them, whatever processor they
  were built for.
package: binutils-common
flags:
  - flag: -h, --file-header
    meaning: Show the type, architecture and entry point
  - flag: -d, --dynamic
    meaning: Show needed libraries and search paths
  - flag: -S, --sections
    meaning: List the sections
  - flag: -s, --symbols
    meaning: List named functions and variables
  - flag: -W, --wide
    meaning: Keep long lines whole
examples:
  - code: readelf -h /bin/ls
    explain: Show the ELF header of /bin/ls
  - code: readelf -d /bin/ls
    explain: Show the dynamic section of /bin/ls
  - code: readelf -SW app
    explain: List the ELF sections of app in wide lines
tips:
  - Its NEEDED lines are the direct dependencies only; ldd follows the whole chain.
related: [file, objdump, nm, ldd]
twins: [objdump, nm, ldd]
