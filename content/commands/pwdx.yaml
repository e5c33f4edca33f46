name: pwdx
category: processes-monitoring
level: Intermediate
tier: 3
summary: Print the working directory of another process
keywords: [cwd, where is it running, process folder, started from, current directory of pid]
syntax: pwdx PID...
description: >-
  Tells you which folder a process is in, handy for telling apart several copies of the same server.
package: procps
examples:
  - code: pwdx 1234
    explain: Print the working directory of process 1234
    also:
      - readlink /proc/1234/cwd
  - code: pwdx $$
    explain: Print your shell's working directory by way of its own process ID
  - code: pwdx $(pgrep node)
    explain: Print the working directory of each process that pgrep node finds
tips:
  - It reads the link /proc/PID/cwd, so other users' processes need sudo.
related: [pwd, pgrep, lsof]
