name: getopt
category: scripting
level: Expert
tier: 3
summary: Normalise a script's arguments, long options included
keywords: [parse double dash options, command line flags, reorder arguments, gnu style, option parsing]
syntax: getopt -o SHORT [-l LONG] -- ARGUMENT...
description: >-
  Rewrites a command line into a regular form, with clusters split apart and options first, for a
  simple loop to walk through. It is a separate program, and understands names such as --output.
package: util-linux
flags:
- {flag: '-o, --options', value: LETTERS, meaning: Accept these short options}
- {flag: '-l, --longoptions', value: NAMES, meaning: Accept these comma-separated long options}
- {flag: '-n, --name', value: NAME, meaning: Use this program name in error messages}
examples:
- code: getopt -o ab -- "$@"
  explain: Normalise the script's arguments, accepting the short options a and b
- code: getopt -o v -l verbose -- "$@"
  explain: Normalise the script's arguments, accepting short v and long verbose
- code: 'getopt -n backup -o f: -- "$@"'
  explain: Normalise the script's arguments, accepting f with a value and reporting errors as backup
tips:
- Its output is quoted for the shell, so load it with eval set -- "$parsed". The macOS version has no long options.
related: [getopts, shift, case, eval]
twins: [getopts]
