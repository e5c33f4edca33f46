title: Package managers across distributions
commands:
  - name: apt
    purpose: Serves Debian, Ubuntu and Mint.
    keyFlags: install, remove, update, upgrade
    pickWhen: Packages end in .deb.
  - name: dnf
    purpose: Serves Fedora, RHEL and their rebuilds.
    keyFlags: install, remove, upgrade
    pickWhen: Packages end in .rpm and the system is not SUSE.
  - name: pacman
    purpose: Serves Arch and Manjaro.
    keyFlags: -S, -R, -Q
    pickWhen: You are on a rolling Arch-based system.
  - name: apk
    purpose: Serves Alpine.
    keyFlags: add, del, --no-cache
    pickWhen: You are building a small container image.
