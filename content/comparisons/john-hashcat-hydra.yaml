title: Auditing passwords, with permission
commands:
- name: john
  purpose: Guesses stored hashes on the CPU.
  keyFlags: --wordlist, --show
  pickWhen: You want a quick audit with little set-up.
- name: hashcat
  purpose: Guesses stored hashes on a GPU.
  keyFlags: -m, -a, -b
  pickWhen: There are many hashes and you have the hardware.
- name: hydra
  purpose: Tries logins against a live service.
  keyFlags: -l, -P, -t
  pickWhen: You are testing lockouts or default passwords in a lab.
