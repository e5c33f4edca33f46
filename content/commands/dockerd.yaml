name: dockerd
category: containers-cloud
level: Advanced
tier: 3
summary: Run the daemon behind the Docker client
keywords: [docker engine, daemon.json, cannot connect to daemon, data root, container service]
syntax: dockerd [OPTION]...
description: >-
  Does the real work of storing images and running containers. systemd normally starts it; running
  it by hand shows why it will not come up.
package: docker.io
flags:
- {flag: '-D, --debug', meaning: Log in detail}
- {flag: --data-root, value: DIR, meaning: Keep images and containers in this directory}
- {flag: --config-file, value: FILE, meaning: Read the settings from this file}
examples:
- code: sudo dockerd --debug
  explain: Run the container daemon with detailed logging
- code: sudo dockerd --data-root /srv/containers
  explain: Run the container daemon with its data in /srv/containers
- code: sudo dockerd --config-file test.json
  explain: Run the container daemon with the settings in test.json
tips:
- It refuses to start if the same setting appears both as a flag and in daemon.json.
related: [docker, ctr, systemctl]
