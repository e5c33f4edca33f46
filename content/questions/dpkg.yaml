- id: which-package
  type: mistake
  goal: learn which package installed /usr/bin/ssh
  code: dpkg -L /usr/bin/ssh
  answer: That search is -S
  wrong: [That search is -s, That search is -l, That search is -c]
  explanation: -L goes from a package to its files, and -S from a file to its package.
