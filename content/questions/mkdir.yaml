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
