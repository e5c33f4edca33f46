title: Ways to delete
commands:
- name: rm
  purpose: Deletes files and whole trees for good.
  keyFlags: -r, -f, -i
  pickWhen: You are sure that you will not want them again.
- name: rmdir
  purpose: Deletes a directory only if it is empty.
  keyFlags: -p, -v
  pickWhen: You are tidying up and must not lose a file.
- name: trash-put
  purpose: Moves files to the wastebasket.
  keyFlags: -v, -f
  pickWhen: You might change your mind.
- name: shred
  purpose: Overwrites the data, and deletes the file only with -u.
  keyFlags: -u, -n, -z
  pickWhen: The file is sensitive and sits on a spinning disk.
