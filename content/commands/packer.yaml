name: packer
category: containers-cloud
level: Advanced
tier: 3
summary: Bake machine images from a template
keywords: [golden image, ami, vm template, immutable infrastructure, image builder]
syntax: packer COMMAND [OPTION]... TEMPLATE
description: >-
  Starts a temporary machine, runs your set-up steps on it and saves the result as an image. Servers
  launched from it are then identical and ready at once.
package: packer
subcommands:
- {name: build, meaning: Produce the images}
- {name: validate, meaning: Check a template}
- {name: inspect, meaning: List a template's variables and steps}
examples:
- code: packer validate web.pkr.hcl
  explain: Check the image template web.pkr.hcl
- code: packer build web.pkr.hcl
  explain: Bake the images described in web.pkr.hcl
- code: packer inspect web.pkr.hcl
  explain: List the variables and steps of the image template web.pkr.hcl
tips:
- It never removes old images, and a cloud goes on charging for their storage.
related: [terraform, vagrant, cloud-init]
