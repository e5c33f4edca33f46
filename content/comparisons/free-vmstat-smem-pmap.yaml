title: Checking memory
commands:
  - name: free
    purpose: Totals RAM and swap.
    keyFlags: -h, -s, -t
    pickWhen: You want to know whether memory is short.
  - name: vmstat
    purpose: Shows swapping and paging over time.
    keyFlags: -s, -S, -t
    pickWhen: You suspect that the shortage is slowing things down.
  - name: smem
    purpose: Counts each process's fair part of shared memory.
    keyFlags: -k, -u, -s
    pickWhen: You want to know who is really using it.
  - name: pmap
    purpose: Maps the regions of one process.
    keyFlags: -x, -p
    pickWhen: You have the culprit and want to see where its memory goes.
