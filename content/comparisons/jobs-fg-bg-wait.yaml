title: Job control
commands:
- name: jobs
  purpose: Lists this shell's stopped and background work.
  keyFlags: -l, -s
  pickWhen: You need a job's number or state.
- name: fg
  purpose: Resumes a job with the keyboard attached.
  keyFlags: none
  pickWhen: You want to go back to a paused editor.
- name: bg
  purpose: Resumes a job and leaves you the prompt.
  keyFlags: none
  pickWhen: The job needs time but no input.
- name: wait
  purpose: Holds the shell until jobs finish.
  keyFlags: -n
  pickWhen: The next step depends on their results.
