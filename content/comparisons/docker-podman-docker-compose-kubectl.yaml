title: Running containers
commands:
- name: docker
  purpose: Runs application images through a daemon.
  keyFlags: run, ps, build
  pickWhen: You want what most guides and teams use.
- name: podman
  purpose: Runs the same images as an ordinary user.
  keyFlags: run, ps, pod
  pickWhen: You would rather have no root daemon.
- name: docker-compose
  purpose: Starts several containers from one file.
  keyFlags: up, down, logs
  pickWhen: An application has several parts on one machine.
- name: kubectl
  purpose: Directs containers across a cluster.
  keyFlags: get, apply, logs
  pickWhen: They run on Kubernetes.
