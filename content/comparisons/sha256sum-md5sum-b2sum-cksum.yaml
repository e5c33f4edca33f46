title: Checksums
commands:
- name: sha256sum
  purpose: Makes a fingerprint that cannot be forged.
  keyFlags: -c, --ignore-missing
  pickWhen: You are verifying a download, or have no reason to choose another.
- name: md5sum
  purpose: Makes a short fingerprint that can be forged.
  keyFlags: -c, --quiet
  pickWhen: An old system offers nothing else.
- name: b2sum
  purpose: Makes a secure fingerprint quickly.
  keyFlags: -c, -l
  pickWhen: You have a lot of data and control both ends.
- name: cksum
  purpose: Gives a simple CRC and the size.
  keyFlags: -a
  pickWhen: You only need to catch accidental damage.
