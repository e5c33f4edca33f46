name: postfix
category: servers
level: Advanced
tier: 2
summary: Start, stop, check or reload the Postfix mail server
keywords: [mail server, smtp server, mta, reload mail config, email service]
syntax: postfix [OPTION]... COMMAND
description: >-
  The control program of the Postfix mail system. Use it to apply edits to main.cf and to find wrong
  ownership or missing directories.
package: postfix
flags:
- {flag: -c, value: DIR, meaning: Use the configuration in this directory}
- {flag: -v, meaning: Log in more detail}
- {flag: -D, meaning: Start the daemons under a debugger}
subcommands:
- {name: check, meaning: Warn about bad permissions and missing directories}
- {name: reload, meaning: Reread the configuration}
- {name: status, meaning: Say whether the mail system is running}
- {name: stop, meaning: Shut the mail system down in good order}
examples:
- code: sudo postfix check
  explain: Check the mail server's files and permissions
- code: sudo postfix reload
  explain: Make the mail server reread its configuration
  also:
  - sudo systemctl reload postfix
- code: sudo postfix status
  explain: Ask whether the mail server is running
tips:
- A change to inet_interfaces needs a full stop and start; a reload is not enough.
related: [postconf, postqueue, mailq, swaks]
