- type: task
  explain: Report memory use in megabytes every 3 seconds
  code: free -m -s 3
