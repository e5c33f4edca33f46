title: Compression formats
commands:
- name: gzip
  purpose: Compresses moderately, and opens everywhere.
  keyFlags: -k, -d, -9
  pickWhen: Compatibility matters most.
- name: bzip2
  purpose: Compresses text further, but slowly.
  keyFlags: -k, -d
  pickWhen: Someone requires a .bz2 file.
- name: xz
  purpose: Compresses hardest and slowest.
  keyFlags: -k, -T, -9
  pickWhen: The file is packed once and downloaded many times.
- name: zstd
  purpose: Compresses well at great speed.
  keyFlags: -d, -T, --rm
  pickWhen: You make large or frequent backups.
