- id: foreground
  type: mistake
  goal: start a long job and get the prompt back at once
  code: nohup ./backup.sh
  answer: It lacks a final &
  wrong:
    - It lacks the flag -b
    - It lacks a final ;
    - It lacks quotes around the script
  explanation: nohup only shields a command from hang-ups, and & is what puts it in the background.
