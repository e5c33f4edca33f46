- id: small-o
  type: mistake
  goal: save a download as page.html
  code: wget -o page.html https://example.com
  answer: That file receives wget's log
  wrong:
    - The address has to come first
    - The address has to follow -i
    - That file has to exist already
  explanation: In wget the capital -O names the download, the reverse of curl's habit.
- type: task
  explain: Save https://example.com as index.html, printing no messages
  code: wget -q -O index.html https://example.com
- type: task
  explain: Resume the download of https://example.com/big.iso at no more than 500k a second
  code: wget -c --limit-rate=500k https://example.com/big.iso
- type: task
  explain: Download every address listed in urls.txt into the directory downloads
  code: wget -i urls.txt -P downloads
- type: task
  explain: Download https://example.com/docs/ recursively, never climbing to its parent
  code: wget -r -np https://example.com/docs/
- type: task
  explain: Resume the download of https://example.com/big.iso in the directory downloads, printing no messages
  code: wget -cq -P downloads https://example.com/big.iso
