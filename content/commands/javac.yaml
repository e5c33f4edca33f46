name: javac
category: development-git
level: Intermediate
tier: 2
summary: Compile source files into JVM class files
keywords: [java compiler, jdk, bytecode, classpath, build java]
syntax: javac [OPTION]... FILE...
description: >-
  Translates .java files into the bytecode that the java command runs.
package: openjdk-17-jdk-headless
flags:
  - flag: -d
    value: DIR
    meaning: Put the class files here
  - flag: -cp, -classpath, --class-path
    value: PATH
    meaning: Look for libraries here
  - flag: --release
    value: VERSION
    meaning: Target this edition of the platform
examples:
  - code: javac Main.java
    explain: Compile Main.java
  - code: javac -d build Main.java
    explain: Compile Main.java into the folder build
  - code: javac --release 11 Main.java
    explain: Compile Main.java for release 11
tips:
  - It comes with the JDK. If you have java but not this, only the runtime is installed.
related: [java, jar, mvn, gradle]
twins: [mvn, gradle]
