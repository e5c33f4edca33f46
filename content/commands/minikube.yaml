name: minikube
category: containers-cloud
level: Intermediate
tier: 2
summary: Run a local Kubernetes cluster with add-ons for learning
keywords: [kubernetes on laptop, practice cluster, local k8s, dashboard, development]
syntax: minikube COMMAND [OPTION]...
description: >-
  Creates a small cluster in a container or virtual machine and points kubectl at it. Extras such as
  an ingress controller or dashboard take one command each.
package: conda:minikube
subcommands:
- name: start
  meaning: Create or resume the cluster
  flags:
  - {flag: --driver, value: NAME, meaning: 'Run it with this technology, such as docker or kvm2'}
  - {flag: --memory, value: SIZE, meaning: Give it this much memory}
- {name: stop, meaning: Shut the cluster down and keep its state}
- {name: delete, meaning: Remove the cluster altogether}
- {name: addons, meaning: List or enable extras}
- {name: service, meaning: Open a service from your own machine}
examples:
- code: minikube start --driver=docker
  explain: Start the local learning cluster with the docker driver
- code: minikube addons enable ingress
  explain: Enable the ingress add-on in the local cluster
- code: minikube delete
  explain: Remove the local learning cluster altogether
  destructive: true
tips:
- The cluster cannot see images that you built outside it until you run minikube image load.
related: [kind, kubectl, kubeadm]
twins: [kind]
