title: Who may use a file
commands:
- name: chmod
  purpose: Sets the rights of owner, group and others.
  keyFlags: -R, --reference
  pickWhen: The right people own it but cannot do enough, or can do too much.
- name: chown
  purpose: Changes the owner and group.
  keyFlags: -R, -h
  pickWhen: It belongs to the wrong account.
- name: setfacl
  purpose: Adds rights for named users and groups.
  keyFlags: -m, -x, -d
  pickWhen: One more person needs access and no group fits.
- name: umask
  purpose: Limits the rights of files yet to be made.
  keyFlags: -S
  pickWhen: You keep correcting every new file.
