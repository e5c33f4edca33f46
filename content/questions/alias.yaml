- id: unquoted
  type: mistake
  goal: make ll run ls -l
  code: alias ll=ls -l
  answer: The value needs quotes around it
  wrong:
    - The = needs spaces around it
    - An alias cannot hold a flag
    - The two sides are the wrong way round
  explanation: The space ends the definition, so write alias ll='ls -l'.
- id: expanded-once
  type: mistake
  goal: make here print whichever directory you are in
  code: alias here="echo $PWD"
  answer: It always prints the place where it was defined
  wrong:
    - It prints the text $PWD itself
    - PWD has to be in small letters
    - It works only after it is exported
  explanation: Double quotes expand $PWD at once, and single quotes would leave it until each use.
