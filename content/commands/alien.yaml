name: alien
category: package-management
level: Advanced
tier: 3
summary: Convert a package between the RPM and deb formats
keywords: [rpm to deb, deb to rpm, convert package, foreign package, repackage]
syntax: alien [OPTION]... FILE...
description: >-
  Repackages software made for another family of distributions, as a last resort when no native
  build exists.
package: alien
flags:
  - flag: -d, --to-deb
    meaning: Produce a Debian package, which is the default
  - flag: -r, --to-rpm
    meaning: Produce a Red Hat package
  - flag: -c, --scripts
    meaning: Carry over the install scripts
  - flag: -k, --keep-version
    meaning: Leave the release number as it is
examples:
  - code: sudo alien app.rpm
    explain: Convert app.rpm to a Debian package
    also:
      - sudo alien -d app.rpm
  - code: sudo alien -r app.deb
    explain: Convert app.deb to an RPM
  - code: sudo alien -c app.rpm
    explain: Convert app.rpm to a Debian package, keeping its install scripts
tips:
  - 'Never convert system libraries or core tools: their layouts differ and the result can break the
    machine.'
related: [dpkg, rpm, rpm2cpio]
