name: buildah
category: containers-cloud
level: Advanced
tier: 3
summary: Build container images step by step from the shell
keywords: [oci image, containerfile, rootless build, image from script, ci build]
syntax: buildah COMMAND [ARGUMENT]...
description: >-
  Builds images with no daemon, either from a Containerfile or one command at a time, so that an
  ordinary shell script can be the recipe.
package: buildah
flags:
- {flag: --log-level, value: LEVEL, meaning: Set how much is logged}
- {flag: --root, value: DIR, meaning: Keep images in this directory}
- {flag: --storage-driver, value: NAME, meaning: Store layers with this driver}
subcommands:
- {name: from, meaning: Start a working container from an image}
- {name: run, meaning: Run a build step in a working container}
- {name: copy, meaning: Add files to a working container}
- {name: commit, meaning: Save a working container as an image}
- name: build, bud
  meaning: Build from a Containerfile
  flags:
  - {flag: '-t, --tag', value: NAME, meaning: Name the image}
examples:
- code: buildah from debian
  explain: Start a working container from the image debian
- code: buildah copy debian-working-container site /srv
  explain: Copy site to /srv in the working container debian-working-container
- code: buildah commit debian-working-container myapp
  explain: Save debian-working-container as the image myapp
tips:
- from prints the working container's name, so catch it in a variable for the later steps.
related: [podman, skopeo, docker]
twins: [podman, docker]
