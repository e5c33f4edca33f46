title: Installing Python software
commands:
  - name: pip
    purpose: Adds libraries to the active environment.
    keyFlags: install, freeze, list
    pickWhen: Your own code needs to import them.
  - name: pipx
    purpose: Gives each application a private environment.
    keyFlags: install, run, upgrade-all
    pickWhen: You only want to run the tool.
  - name: conda
    purpose: Manages Python itself and compiled libraries.
    keyFlags: create, activate, install
    pickWhen: You need another Python version or a heavy scientific stack.
