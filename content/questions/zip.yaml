- id: not-recursive
  type: mistake
  goal: put site and all its files in site.zip
  code: zip site.zip site
  answer: It needs -r
  wrong: [It needs -c, It needs -f, It needs -d]
  explanation: Without -r, zip stores only an empty entry for the directory.
