- id: not-recursive
  type: mistake
  goal: put site and all its files in site.zip
  code: zip site.zip site
  answer: It needs -r
  wrong: [It needs -c, It needs -f, It needs -d]
  explanation: Without -r, zip stores only an empty entry for the directory.
- type: task
  explain: Pack docs and everything in it into docs.zip, protected by a password
  code: zip -re docs.zip docs
- type: task
  explain: Pack photos and everything in it into photos.zip, without printing any messages
  code: zip -rq photos.zip photos
