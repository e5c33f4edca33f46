- id: small-p
  type: mistake
  goal: upload a file to a server that listens on port 2222
  code: 'scp -p 2222 notes.txt bob@example.com:'
  answer: scp takes the port with a capital -P
  wrong:
    - The port belongs after the colon
    - A path has to follow the colon
    - The server has to come before the file
  explanation: Unlike ssh, scp uses -p for keeping times, so 2222 is taken for a file.
- id: missing-colon
  type: mistake
  goal: upload notes.txt to bob's home on a server
  code: scp notes.txt bob@example.com
  answer: It makes a local copy with an odd name
  wrong:
    - It downloads the file rather than sending it
    - It puts the file in the server's root directory
    - It needs -u before the user's name
  explanation: Only a colon marks a name as remote, so end it with one.
