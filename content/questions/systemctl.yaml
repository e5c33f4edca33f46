- id: enable-only
  type: mistake
  goal: start nginx now and at every boot
  code: sudo systemctl enable nginx
  answer: It is not started until the next boot
  wrong:
    - It is started now but not at boot
    - The name has to end in .service
    - The name has to come before the verb
  explanation: enable only arranges the start at boot, so add --now.
- id: edited-unit
  type: mistake
  goal: apply the changes that you just made to the file app.service
  code: sudo systemctl restart app
  answer: daemon-reload has to be run first
  wrong:
    - It takes reload in place of restart
    - The unit has to be enabled again first
    - Such changes apply only after a reboot
  explanation: systemd keeps unit files in memory until daemon-reload makes it read them again.
- type: task
  explain: Stop nginx now and keep it from starting at boot, in one step
  code: sudo systemctl disable --now nginx
- type: task
  explain: List the loaded units of type service whose state is running
  code: systemctl list-units --type=service --state=running
  also: [systemctl --type=service --state=running]
- type: task
  explain: Restart syncthing in your own user's service manager
  code: systemctl --user restart syncthing
- type: task
  explain: Print only the property MainPID of nginx
  code: systemctl show -p MainPID nginx
- type: task
  explain: Start syncthing now and at each login, in your own user's service manager
  code: systemctl --user enable --now syncthing
