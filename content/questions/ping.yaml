- id: url
  type: mistake
  goal: check that a web server's host answers
  code: ping -c 3 https://example.com
  answer: ping takes a host name, not a URL
  wrong:
    - The count is set with -n
    - The port has to follow the name
    - ping accepts only numeric addresses
  explanation: ping knows nothing of the web, so give it just example.com.
- type: task
  explain: Send 3 echo requests to example.com over IPv4
  code: ping -4 -c 3 example.com
- type: task
  explain: Send 10 echo requests to 192.0.2.1, 2 seconds apart
  code: ping -c 10 -i 2 192.0.2.1
- type: task
  explain: Send 5 echo requests with 1400 bytes of data each to 192.0.2.1
  code: ping -c 5 -s 1400 192.0.2.1
- type: task
  explain: Send 3 echo requests to 192.0.2.1, waiting 2 seconds for each reply and printing only the summary
  code: ping -q -c 3 -W 2 192.0.2.1
