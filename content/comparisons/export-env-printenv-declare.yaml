title: Variables and the environment
commands:
- name: export
  purpose: Passes a variable to all later commands.
  keyFlags: -p, -n
  pickWhen: The setting should last for the rest of the session.
- name: env
  purpose: Changes variables for one command.
  keyFlags: -i, -u
  pickWhen: The setting is for a single run.
- name: printenv
  purpose: Shows what programs will receive.
  keyFlags: '-0'
  pickWhen: You are checking that a variable is exported.
- name: declare
  purpose: Gives a variable a type, or shows its definition.
  keyFlags: -A, -i, -p
  pickWhen: You need an array, an integer or a close look at a value.
