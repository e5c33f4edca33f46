- id: update-installs-nothing
  type: mistake
  goal: install the newest versions of your packages
  code: sudo apt update
  answer: It only refreshes the package lists
  wrong:
    - It needs a package's name after it
    - It updates apt itself and nothing else
    - It installs only the security fixes
  explanation: update learns what is available, and apt upgrade installs it.
- id: local-file
  type: mistake
  goal: install the file app.deb from this directory
  code: sudo apt install app.deb
  answer: The name needs ./ before it
  wrong:
    - The name needs -f before it
    - The .deb ending has to be left off
    - Only dpkg can install a local file
  explanation: Without a slash, apt searches its lists for a package of that name.
- id: leaves-configuration
  type: mistake
  goal: uninstall nginx along with its configuration files
  code: sudo apt remove nginx
  answer: It takes purge in place of remove
  wrong:
    - It takes clean in place of remove
    - It takes autoremove in place of remove
    - It takes delete in place of remove
  explanation: remove keeps a package's configuration, and purge deletes that too.
- type: task
  explain: Install git without its recommended packages
  code: sudo apt install --no-install-recommends git
- type: task
  explain: Refresh the package lists and, if that works, upgrade without being asked to confirm
  code: sudo apt update && sudo apt upgrade -y
- type: task
  explain: Simulate uninstalling nginx, without changing anything
  code: apt remove -s nginx
- type: task
  explain: Uninstall the dependencies that are no longer needed, along with their configuration
  code: sudo apt autoremove --purge
  also: [sudo apt autopurge]
