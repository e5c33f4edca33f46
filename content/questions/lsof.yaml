- type: task
  explain: List only the files that are both opened by bob and held by programs named vim
  code: lsof -a -u bob -c vim
