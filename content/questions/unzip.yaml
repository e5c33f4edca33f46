- type: task
  explain: Unpack site.zip into /tmp, overwriting files without asking
  code: unzip -o site.zip -d /tmp
- type: task
  explain: Unpack photos.zip into downloads, dropping the archive's directories
  code: unzip -j photos.zip -d downloads
- type: task
  explain: Unpack site.zip into /tmp without any messages, never overwriting a file
  code: unzip -qn site.zip -d /tmp
