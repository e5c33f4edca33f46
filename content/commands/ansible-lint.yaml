name: ansible-lint
category: containers-cloud
level: Advanced
tier: 3
summary: Find mistakes and bad habits in playbooks
keywords: [check playbook, best practice, static analysis, yaml style, ci]
syntax: ansible-lint [OPTION]... [FILE]...
description: >-
  Reads playbooks and roles without running them, and flags risky or outdated constructs, such as a
  shell command where a module exists.
package: ansible-lint
flags:
- {flag: -L, meaning: List the rules}
- {flag: -x, value: RULES, meaning: Ignore these rules or tags}
- {flag: --exclude, value: PATH, meaning: Leave out these files}
examples:
- code: ansible-lint site.yml
  explain: Check the playbook site.yml for bad habits
- code: ansible-lint -L
  explain: List the rules by which playbooks are checked
- code: ansible-lint site.yml -x yaml
  explain: Check the playbook site.yml, skipping the yaml rules
tips:
- To excuse one task, end its line with a "# noqa" comment and the rule's name.
related: [ansible-playbook, shellcheck]
