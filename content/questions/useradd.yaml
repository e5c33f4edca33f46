- id: no-home
  type: mistake
  goal: create carol with a home directory on Debian
  code: sudo useradd -s /bin/bash carol
  answer: It lacks -m
  wrong: [It lacks -h, It lacks -r, It lacks -M]
  explanation: On Debian useradd makes no home directory unless it has -m.
- type: task
  explain: Create dave with a home directory, the shell /bin/bash and the extra group sudo
  code: sudo useradd -m -s /bin/bash -G sudo dave
- type: task
  explain: Create erin with the user ID 1600 and the primary group developers
  code: sudo useradd -u 1600 -g developers erin
