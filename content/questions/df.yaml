- id: directory-size
  type: mistake
  goal: show how much space the directory logs takes
  code: df -h logs
  answer: It reports on the whole filesystem
  wrong:
    - It needs -s to add the files up
    - It leaves out the subdirectories
    - It counts the files rather than their bytes
  explanation: df describes filesystems, and du -sh logs measures a directory.
- type: task
  explain: Show free space in readable units for ext4 filesystems only
  code: df -h -t ext4
- type: task
  explain: Show the inode use of each filesystem, along with its type
  code: df -iT
- type: task
  explain: Show the inodes left on the filesystems that are not of type tmpfs
  code: df -i -x tmpfs
