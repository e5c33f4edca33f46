title: A Kubernetes cluster of your own
commands:
- name: minikube
  purpose: Runs a local cluster with ready add-ons.
  keyFlags: start, addons, service
  pickWhen: You are learning.
- name: kind
  purpose: Runs disposable clusters in containers.
  keyFlags: create, load, delete
  pickWhen: Tests need a fresh cluster each time.
- name: kubeadm
  purpose: Builds a cluster from real machines.
  keyFlags: init, join, upgrade
  pickWhen: It has to last and carry real work.
