- type: task
  explain: Cut access.log into pieces of 20 lines with numeric endings, using the prefix log-
  code: split -d -l 20 access.log log-
- type: task
  explain: Cut debian.iso into pieces of 100M with numeric endings, using the prefix iso-
  code: split -d -b 100M debian.iso iso-
- type: task
  explain: Cut poem.txt into 4 pieces named poem- plus digits
  code: split -d -n 4 poem.txt poem-
