name: gradle
category: development-git
level: Intermediate
tier: 2
summary: Run the tasks of a Groovy or Kotlin build script
keywords: [java build, android build, kotlin, wrapper, gradlew]
syntax: gradle [OPTION]... TASK...
description: >-
  Builds JVM and Android projects, skipping tasks whose inputs have not changed.
package: gradle
flags:
  - flag: -x, --exclude-task
    value: TASK
    meaning: Leave this step out
  - flag: --offline
    meaning: Use only what is already downloaded
  - flag: -q, --quiet
    meaning: Print only errors
  - flag: --stop
    meaning: End the background daemons
examples:
  - code: gradle tasks
    explain: List the tasks of a Groovy or Kotlin build
    also:
      - ./gradlew tasks
  - code: gradle build -x test
    explain: Run the task build, excluding the task test
    also:
      - ./gradlew build -x test
  - code: gradle --stop
    explain: Stop the background JVM build daemons
    also:
      - ./gradlew --stop
    destructive: true
tips:
  - 'If the project has a ./gradlew script, use that: it fetches the version that the build was
    written for.'
related: [java, make, mvn]
twins: [mvn]
