name: symlinks
category: filesystem-permissions
level: Advanced
tier: 3
summary: Find and repair broken or untidy symbolic links
keywords: [dangling link, dead shortcut, absolute to relative, clean up links, audit]
syntax: symlinks [OPTION]... DIRECTORY...
description: >-
  Scans a directory and labels its links as dangling, absolute or messy. It can delete the dead
  ones, and make absolute ones relative so that a tree survives being moved.
package: symlinks
flags:
- {flag: -r, meaning: Descend into subdirectories}
- {flag: -d, meaning: Delete links whose target is gone}
- {flag: -c, meaning: Rewrite absolute links as relative ones}
- {flag: -v, meaning: List the healthy relative links too}
examples:
- code: symlinks -r .
  explain: Report problem links anywhere under the current directory
- code: symlinks -d downloads
  explain: Delete the dangling links in downloads
  destructive: true
- code: symlinks -cr project
  explain: Make the absolute links anywhere under project relative
tips:
- A link to a drive that is not mounted looks dangling, so read the report before you delete.
related: [ln, readlink, find]
