- type: task
  explain: List the IDs of the processes of bob whose name matches python
  code: pgrep -u bob python
- type: task
  explain: Print the ID of the oldest process named exactly nginx
  code: pgrep -ox nginx
- type: task
  explain: Count the processes that belong to www-data
  code: pgrep -c -u www-data
  also:
    - pgrep -u www-data | wc -l
- type: task
  explain: List the ID and full command line of each process whose command line contains worker
  code: pgrep -af worker
- type: task
  explain: Print the ID of the newest process of bob that is named exactly bash
  code: pgrep -nx -u bob bash
