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
