- id: dash-toggles
  type: prints
  code: |-
    cd /usr; cd /etc; cd /tmp
    cd - >/dev/null; cd -
  answer: /tmp
  wrong: [/usr, /etc, /]
  explanation: cd - swaps between the last two directories and prints where it lands, rather than walking back through a history.
- id: in-subshell
  type: prints
  code: cd /usr; (cd /etc); cd bin; pwd
  answer: /usr/bin
  wrong: [/etc/bin, /bin, /etc]
  explanation: A cd inside round brackets moves only the subshell.
- id: quoted-tilde
  type: mistake
  goal: enter the directory My Files in your home
  code: cd "~/My Files"
  answer: A tilde in quotes is not expanded
  wrong:
    - The space needs a backslash as well
    - cd accepts only single quotes
    - The path needs a slash at its end
  explanation: Keep the tilde outside the quotes, as in ~/"My Files", or use $HOME inside them.
- id: unchecked
  type: mistake
  goal: empty the directory build, which may not exist
  code: cd build; rm -rf *
  answer: rm runs even when cd has failed
  wrong:
    - rm runs before cd has finished
    - The cd is forgotten after the semicolon
    - The star also matches the parent directory
  explanation: A semicolon carries on after a failure, so use && or the wrong directory is emptied.
