title: Debian's package tools
commands:
  - name: apt
    purpose: Installs from repositories with friendly output.
    keyFlags: -y, -s, --purge
    pickWhen: You are typing at a terminal.
  - name: apt-get
    purpose: Does the same, and stays compatible between releases.
    keyFlags: -y, -q, --no-install-recommends
    pickWhen: You are writing a script or Dockerfile.
  - name: dpkg
    purpose: Handles single files and the installed database.
    keyFlags: -i, -l, -L, -S
    pickWhen: You want to know what is installed and where.
