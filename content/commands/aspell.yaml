name: aspell
category: text-processing
level: Intermediate
tier: 3
summary: Check the spelling of a text file
keywords: [spellcheck, typos, misspelt words, dictionary, proofread]
syntax: aspell [OPTION]... COMMAND
description: >-
  Goes through a document and offers corrections for each unknown word, or just lists those words.
  It can skip the markup in HTML, TeX and Markdown.
package: aspell
flags:
- {flag: -c, value: FILE, meaning: Correct this file interactively}
- {flag: '-l, --lang', value: CODE, meaning: Use this language}
- {flag: --mode, value: MODE, meaning: Skip this kind of markup}
examples:
- code: aspell -c notes.txt
  explain: Correct the spelling of notes.txt interactively
  also:
  - aspell check notes.txt
- code: aspell list < docs/report.txt
  explain: List the misspelt words in docs/report.txt
- code: aspell -l en_GB -c poem.txt
  explain: Correct the spelling of poem.txt interactively in the language en_GB
tips:
- Words that you add are kept in a plain file, such as ~/.aspell.en.pws, which you can edit.
related: [grep, fmt, wc]
