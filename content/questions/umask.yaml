- id: file-and-directory
  type: prints
  code: |-
    umask 027; touch f; mkdir d
    stat -c %a f d | xargs
  answer: 640 750
  wrong: [750 750, 640 640, 027 027]
  explanation: The mask takes bits away from 666 for a file and from 777 for a directory.
- id: not-a-mode
  type: mistake
  goal: make your new files private to you
  code: umask 600
  answer: The digits name the rights to take away
  wrong:
    - The mask needs a file name after it
    - The mask has to have four digits
    - It changes the files that already exist
  explanation: A mask lists what is withheld, so 600 locks you out and 077 is the private one.
