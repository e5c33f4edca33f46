- id: expanded-first
  type: prints
  code: x=old; x=new echo "[$x]"
  answer: '[old]'
  wrong: ['[new]', '[]', '[$x]']
  explanation: The shell expands $x before the setting in front of the command takes effect.
- id: one-command-only
  type: prints
  code: |-
    x=1; x=2 printenv x >out
    echo $(cat out) $x
  answer: 2 1
  wrong: [2 2, 1 1, 1 2]
  explanation: A setting in front of a command lasts for that command alone.
