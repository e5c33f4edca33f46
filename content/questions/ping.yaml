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
