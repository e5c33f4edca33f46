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
- type: task
  explain: Upload the directory docs into /srv on 192.0.2.10 as bob, using port 2222
  code: scp -r -P 2222 docs bob@192.0.2.10:/srv
- type: task
  explain: Download the directory /var/www from 192.0.2.10 as bob into backups
  code: scp -r bob@192.0.2.10:/var/www backups
- type: task
  explain: Upload data.csv into /tmp on 192.0.2.10 as bob, with the key file deploy_key
  code: scp -i deploy_key data.csv bob@192.0.2.10:/tmp
- type: task
  explain: Download the directory /srv/site from 192.0.2.10 as bob into backups, keeping its times and permissions
  code: scp -rp bob@192.0.2.10:/srv/site backups
