- id: bash-only
  type: mistake
  goal: run a script that uses arrays and [[ ]], on Debian
  code: sh backup.sh
  answer: sh is dash, which has neither
  wrong:
    - The script needs ./ before its name
    - sh needs -c to run a file
    - The script has to be executable first
  explanation: "Naming sh overrides the script's #! line, so run it with bash."
