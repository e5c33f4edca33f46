name: kustomize
category: containers-cloud
level: Advanced
tier: 3
summary: Layer patches over plain Kubernetes manifests
keywords: [overlay, kubernetes yaml, environments, kustomization, no templates]
syntax: kustomize COMMAND [DIR]
description: >-
  Combines a base set of manifests with small changes for each environment and prints the finished
  YAML. The files stay valid YAML, with no template language.
package: conda:kustomize
subcommands:
- name: build
  meaning: Print the finished manifests
  flags:
  - {flag: '-o, --output', value: FILE, meaning: Write them to this file}
- name: create
  meaning: Start a kustomization.yaml here
  flags:
  - {flag: --autodetect, meaning: Include the manifests found in the directory}
- {name: edit, meaning: Change the kustomization file from a script}
examples:
- code: kustomize build overlays/prod
  explain: Print the finished manifests of overlays/prod
  also:
  - kubectl kustomize overlays/prod
- code: kustomize create --autodetect
  explain: Start a kustomization file from the manifests found here
- code: kustomize edit set image myapp:2.0
  explain: Set the image myapp:2.0 in the kustomization file here
tips:
- kubectl apply -k has a copy built in, though often of a different version.
related: [kubectl, helm]
