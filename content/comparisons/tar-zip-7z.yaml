title: Archive formats
commands:
- name: tar
  purpose: Bundles a tree with its owners, modes and links.
  keyFlags: -c, -x, -t, -z, -f
  pickWhen: The files are going to another Linux system.
- name: zip
  purpose: Bundles and compresses each file separately.
  keyFlags: -r, -x
  pickWhen: The files are going to someone on Windows or macOS.
- name: 7z
  purpose: Compresses tightly, with strong encryption.
  keyFlags: -p, -o
  pickWhen: You need a password that holds, or must open an odd format.
