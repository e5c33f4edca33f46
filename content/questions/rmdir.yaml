- id: not-empty
  type: mistake
  goal: delete the directory build and the files in it
  code: rmdir -p build
  answer: rmdir removes only empty directories
  wrong:
    - It needs -r in place of -p
    - The name needs a slash at its end
    - -p asks before each file is deleted
  explanation: rmdir never deletes files, so this is a job for rm -r build.
