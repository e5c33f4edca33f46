name: mvn
category: development-git
level: Intermediate
tier: 2
summary: Build a Java project from its pom.xml
keywords: [maven, java build, dependencies, package jar, lifecycle]
syntax: mvn [OPTION]... PHASE|GOAL...
description: >-
  Downloads a project's dependencies and takes it through fixed phases: compile, test, package,
  install.
package: conda:maven
flags:
  - flag: -D, --define
    value: NAME=VALUE
    meaning: Set a property
  - flag: -P, --activate-profiles
    value: LIST
    meaning: Turn on these sets of settings
  - flag: -o, --offline
    meaning: Use only what is already downloaded
  - flag: -q, --quiet
    meaning: Print only errors
examples:
  - code: mvn clean package
    explain: Run the Maven phases clean and package
    destructive: true
  - code: mvn -o test
    explain: Run the Maven phase test offline
  - code: mvn dependency:tree
    explain: Show a Maven project's dependency tree
tips:
  - Each phase includes those before it, so package has already compiled and tested.
related: [java, javac, gradle]
twins: [gradle]
