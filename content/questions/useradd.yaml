- id: no-home
  type: mistake
  goal: create carol with a home directory on Debian
  code: sudo useradd -s /bin/bash carol
  answer: It lacks -m
  wrong: [It lacks -h, It lacks -r, It lacks -M]
  explanation: On Debian useradd makes no home directory unless it has -m.
