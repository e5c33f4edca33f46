name: jar
category: development-git
level: Intermediate
tier: 3
summary: Pack or unpack a Java archive
keywords: [package classes, manifest, war file, executable jar, bundle java program]
syntax: jar OPERATION [OPTION]... [FILE]...
description: >-
  Bundles class files and resources into one file, with a manifest that can name the class to start.
package: openjdk-17-jdk-headless
flags:
  - flag: -c, --create
    meaning: Make an archive
  - flag: -t, --list
    meaning: Show what is inside
  - flag: -x, --extract
    meaning: Unpack the contents
  - flag: -f, --file
    value: FILE
    meaning: Name the archive
  - flag: -e, --main-class
    value: CLASS
    meaning: Record where execution starts
examples:
  - code: jar -tf app.jar
    explain: List the contents of the Java archive app.jar
    also:
      - jar tf app.jar
      - unzip -l app.jar
  - code: jar -xf app.jar
    explain: Unpack the Java archive app.jar
    also:
      - jar xf app.jar
      - unzip app.jar
  - code: jar -c -f app.jar -e Main Main.class
    explain: Create app.jar from Main.class with the entry point Main
tips:
  - The format is ZIP, so unzip can open one on a machine without Java.
related: [java, javac, zip, unzip]
twins: [zip, unzip]
