- id: unquoted-space
  type: prints
  code: |-
    mkdir new; cd new; d='my docs'
    mkdir $d; printf '[%s]' *
  answer: '[docs][my]'
  wrong: ['[my docs]', '[my]', '[$d]']
  explanation: The unquoted variable splits into two names, so two directories are made.
- id: parents
  type: mistake
  goal: create a/b/c where none of the three exists
  code: mkdir a/b/c
  answer: It needs -p
  wrong: [It needs -r, It needs -m, It needs -f]
  explanation: mkdir makes only the last name in a path, and -p makes the missing parents too.
- id: space-in-braces
  type: mistake
  goal: create app/src and app/docs
  code: mkdir -p app/{src, docs}
  answer: The space stops the braces from expanding
  wrong:
    - The braces have to be in quotes
    - Lists of names take square brackets
    - Braces match only directories that already exist
  explanation: A brace list must be one word, so this makes "app/{src," and "docs}".
- type: task
  explain: Create work/2027/jan with any missing parents, reporting each directory made
  code: mkdir -pv work/2027/jan
- type: task
  explain: Create keys/ssh with any missing parents, giving the last directory the mode 700
  code: mkdir -p -m 700 keys/ssh
- type: task
  explain: Create the directory build and enter it only if that worked
  code: mkdir build && cd build
  also:
    - mkdir build && cd "$_"
