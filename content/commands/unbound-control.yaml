name: unbound-control
category: servers
level: Advanced
tier: 3
summary: Manage a running Unbound DNS resolver
keywords: [flush resolver cache, recursive dns, dns statistics, reload, unbound]
syntax: unbound-control [OPTION]... COMMAND [ARGUMENT]...
description: >-
  Removes stale answers from Unbound's cache, reloads its settings and prints its counters.
package: unbound
flags:
- {flag: -c, value: FILE, meaning: Read this configuration file}
- {flag: -s, value: SERVER, meaning: Control this server}
- {flag: -q, meaning: Print nothing on success}
subcommands:
- {name: status, meaning: Say whether the resolver is running}
- {name: reload, meaning: Reread the configuration and empty the cache}
- {name: flush_zone, meaning: Forget everything at or below a name}
- {name: stats_noreset, meaning: Print the counters without zeroing them}
examples:
- code: sudo unbound-control status
  explain: Ask whether the Unbound resolver is running
- code: sudo unbound-control flush_zone example.com
  explain: Make Unbound forget everything at or below example.com
- code: sudo unbound-control stats_noreset
  explain: Print Unbound's counters without zeroing them
tips:
- Plain flush removes only the common record types of one name; TXT records and subdomains need flush_zone.
related: [rndc, dig, resolvectl]
