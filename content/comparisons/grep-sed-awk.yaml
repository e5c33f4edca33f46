title: Search, edit or compute
commands:
- name: grep
  purpose: Keeps the lines that match.
  keyFlags: -i, -v, -r, -E
  pickWhen: You only need to find lines.
- name: sed
  purpose: Rewrites or deletes text within lines.
  keyFlags: -i, -n, -E
  pickWhen: You need to change what you find.
- name: awk
  purpose: Works with fields, conditions and totals.
  keyFlags: -F, -v
  pickWhen: The answer depends on columns or on several lines.
