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
