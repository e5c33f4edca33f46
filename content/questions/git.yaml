- id: untracked
  type: mistake
  goal: commit all your work, including a file that you just created
  code: git commit -am 'Add the parser'
  answer: -a skips files that Git does not track yet
  wrong:
    - -a amends the previous commit
    - -m has to come before -a
    - The message needs double quotes
  explanation: -a stages changes to known files, and a new one needs git add first.
- id: staged-diff
  type: mistake
  goal: review the change that you just staged
  code: git add app.js; git diff
  answer: It needs --staged to show that change
  wrong:
    - It needs the file's name to show anything
    - The change has to be committed first
    - It needs --stat to show that change
  explanation: Plain git diff shows only what is not staged yet.
- id: hard-reset
  type: mistake
  goal: undo the last commit but keep its changes in your files
  code: git reset --hard HEAD~1
  answer: The changes are thrown away too
  wrong:
    - HEAD~1 goes back two commits
    - It adds a commit that reverses the last
    - It removes the commit from the server too
  explanation: --hard also resets your files, while --soft keeps the changes staged.
- id: ignore-tracked
  type: mistake
  goal: make Git stop tracking .env, which is already committed
  code: echo .env >> .gitignore
  answer: Ignoring has no effect on a tracked file
  wrong:
    - The name needs a star before it
    - The list belongs in .git/config
    - Names that start with a dot cannot be ignored
  explanation: Take it out of the index too, with git rm --cached .env.
- id: branch-stays
  type: mistake
  goal: create the branch fix and commit to it
  code: |-
    git branch fix
    git commit -am 'Fix the typo'
  answer: The commit goes to the branch you were on
  wrong:
    - A new branch needs -b
    - The branch has to be pushed before any commit
    - The new branch starts with no files
  explanation: git branch only creates the branch, while git switch -c also moves to it.
