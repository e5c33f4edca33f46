name: fdupes
category: filesystem-permissions
level: Intermediate
tier: 3
summary: Find files that have identical contents
keywords: [duplicate files, same photos, dedupe, reclaim space, copies]
syntax: fdupes [OPTION]... DIRECTORY...
description: >-
  Compares files by size, then checksum, then byte by byte, and lists the matching ones in groups.
  Their names make no difference.
package: fdupes
flags:
- {flag: '-r, --recurse', meaning: Descend into subdirectories}
- {flag: '-S, --size', meaning: Show how large the duplicates are}
- {flag: '-m, --summarize', meaning: Report only totals}
- {flag: '-d, --delete', meaning: Ask which copy to keep and remove the others}
examples:
- code: fdupes -r .
  explain: List duplicate files anywhere under the current directory
- code: fdupes -m photos
  explain: Summarise how much space duplicates take in photos
- code: fdupes -d downloads
  explain: Choose which duplicates to delete in downloads
  destructive: true
tips:
- All empty files count as copies of one another. Add -n to leave them out.
related: [cmp, sha256sum, du, find]
