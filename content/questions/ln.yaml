- id: hard-link-survives
  type: prints
  code: |-
    echo hi >a; ln a b; rm a
    echo new >a; cat b
  answer: hi
  wrong: [new, hi new, a]
  explanation: A hard link is a second name for the old data, and the new a is a different file.
- id: symlink-follows-name
  type: prints
  code: |-
    echo hi >a; ln -s a b; mv a c
    echo new >a; cat b
  answer: new
  wrong: [hi, a, c]
  explanation: A symbolic link stores only a name, so it leads to whatever has that name now.
- id: relative-target
  type: prints
  code: |-
    mkdir d; echo top >f; echo in >d/f
    ln -s f d/link; cat d/link
  answer: in
  wrong: [top, f, d/f]
  explanation: A relative target is looked up from the link's own directory, not from where you made it.
- id: order
  type: mistake
  goal: make a link named current that points at the directory v2
  code: ln -s current v2
  answer: The target has to come first
  wrong:
    - A directory needs a hard link
    - The target has to be an absolute path
    - The link has to be created with touch first
  explanation: 'As with cp, what exists comes first and the new name second: ln -s v2 current.'
- id: repoint-directory
  type: mistake
  goal: repoint current, a link to the directory v1, at v2
  code: ln -sf v2 current
  answer: The new link lands inside v1
  wrong:
    - It deletes the directory v1
    - The two names are the wrong way round
    - -f cannot be combined with -s
  explanation: ln follows a link to a directory unless it has -n, so use ln -sfn.
- type: task
  explain: Make a symbolic link named web that points at site, reporting what was done
  code: ln -sv site web
- type: task
  explain: Make a symbolic link named todo.txt that points at notes.txt, asking before the old file is replaced
  code: ln -si notes.txt todo.txt
