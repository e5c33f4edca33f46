name: rndc
category: servers
level: Advanced
tier: 3
summary: Send commands to a running BIND name server
keywords: [reload zone, flush dns cache, bind9 control, dns server status, freeze]
syntax: rndc [OPTION]... COMMAND [ZONE]
description: >-
  Reloads zones, empties the cache and reports status without restarting the DNS server.
package: bind9-utils
flags:
- {flag: -s, value: SERVER, meaning: Control this server}
- {flag: -p, value: PORT, meaning: Connect to this port instead of 953}
- {flag: -k, value: FILE, meaning: Authenticate with this key}
subcommands:
- {name: status, meaning: 'Show whether the server is running, with zone counts'}
- {name: reload, meaning: 'Reread the configuration and zones, or one zone'}
- {name: flush, meaning: Empty the cache}
- {name: freeze, meaning: Pause dynamic updates so that a zone can be edited}
- {name: thaw, meaning: Reload a frozen zone and allow updates again}
examples:
- code: sudo rndc status
  explain: Show the status of the BIND server
- code: sudo rndc reload example.com
  explain: Make BIND reload the zone example.com
- code: sudo rndc flush
  explain: Empty BIND's cache
tips:
- Raise the zone's serial number before reloading, or secondary servers will keep the old records.
related: [named, named-checkzone, nsupdate]
