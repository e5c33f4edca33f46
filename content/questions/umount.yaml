- id: busy
  type: mistake
  goal: copy a file to a stick and then detach it
  code: |-
    cd /mnt/usb && cp ~/notes.txt .
    sudo umount /mnt/usb
  answer: Your shell is still inside the mount
  wrong:
    - umount takes the device and not the directory
    - The command is spelled unmount
    - The copy is lost unless sync is run first
  explanation: A filesystem that is some process's working directory is busy, so cd out of it first.
