name: fio
category: disks-hardware
level: Expert
tier: 3
summary: Benchmark storage with a workload that you define
keywords: [disk benchmark, iops, random read, latency, throughput test]
syntax: fio [OPTION]... [JOBFILE]...
description: >-
  Generates a chosen pattern of reads and writes and reports speed and latency, so that you can test
  storage the way your application uses it.
package: fio
flags:
  - flag: --name
    value: NAME
    meaning: Start a job and say what it is called
  - flag: --rw
    value: PATTERN
    meaning: Choose read, write, randread, randwrite or a mix
  - flag: --size
    value: SIZE
    meaning: Set how much data the job covers
  - flag: --bs
    value: SIZE
    meaning: Set the length of each request
  - flag: --direct
    value: BOOL
    meaning: Bypass the page cache when 1
examples:
  - code: fio --name=seq --rw=read --size=1G
    explain: Run a storage benchmark named seq with the read pattern over 1G
  - code: fio --name=rand --rw=randread --bs=4k --size=1G --direct=1
    explain: Run a benchmark named rand with 4k randread requests over 1G, bypassing the cache
  - code: fio jobs.ini
    explain: Run the storage benchmark described in jobs.ini
tips:
  - Aim it at a file. A write test on a device name destroys what the device holds.
related: [iostat, dd, hdparm]
twins: [hdparm]
unlisted:
  --name: A job parameter, which the manual lists without dashes
  --rw: A job parameter, which the manual lists without dashes
  --size: A job parameter, which the manual lists without dashes
  --bs: A job parameter, which the manual lists without dashes
  --direct: A job parameter, which the manual lists without dashes
