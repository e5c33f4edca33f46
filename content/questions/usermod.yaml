- id: replaces-groups
  type: mistake
  goal: add alice to the docker group and keep her other groups
  code: sudo usermod -G docker alice
  answer: Without -a, the list is replaced
  wrong:
    - The user's name has to come before the group's
    - -G sets her primary group
    - -G takes a number rather than a name
  explanation: -G sets the whole list of extra groups, so adding one takes -aG.
- type: task
  explain: Add alice to the groups docker and sudo, keeping her other groups
  code: sudo usermod -aG docker,sudo alice
- type: task
  explain: Make /srv/bob the home of bob, moving his files there
  code: sudo usermod -m -d /srv/bob bob
