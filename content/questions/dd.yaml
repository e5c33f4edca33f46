- id: swapped
  type: mistake
  goal: write debian.iso onto the USB stick /dev/sdb
  code: sudo dd if=/dev/sdb of=debian.iso
  answer: It overwrites the image with the stick
  wrong:
    - if and of need dashes before them
    - It copies one block only, as count is missing
    - The stick has to be mounted first
  explanation: if is what dd reads and of is what it overwrites.
