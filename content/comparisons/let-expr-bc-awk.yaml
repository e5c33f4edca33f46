title: Arithmetic
commands:
- name: let
  purpose: Does whole-number sums on shell variables.
  keyFlags: none
  pickWhen: You are stepping a counter in bash.
- name: expr
  purpose: Prints the result of a simple expression.
  keyFlags: none
  pickWhen: You are maintaining a very old script.
- name: bc
  purpose: Calculates with any number of decimal places.
  keyFlags: -l, -q
  pickWhen: You need fractions or huge numbers.
- name: awk
  purpose: Calculates over the columns of a file.
  keyFlags: -F, -v
  pickWhen: The numbers are in rows of data.
