name: kubectx
category: containers-cloud
level: Intermediate
tier: 3
summary: Switch quickly between Kubernetes clusters
keywords: [change context, kubeconfig, current cluster, staging production, use-context]
syntax: kubectx [NAME|-]
description: >-
  Lists the contexts in your kubeconfig and makes one of them current, in fewer keystrokes than
  kubectl config.
package: kubectx
flags:
- {flag: '-c, --current', meaning: Print the context in use}
- {flag: -d, value: NAME, meaning: Delete this context}
- {flag: '-u, --unset', meaning: Leave no context selected}
examples:
- code: kubectx
  explain: List the saved cluster contexts
  also:
  - kubectl config get-contexts
- code: kubectx staging
  explain: Switch to the cluster context staging
  also:
  - kubectl config use-context staging
- code: kubectx -
  explain: Switch back to the previous cluster context
tips:
- The switch is written to the shared file, so it changes every open terminal, not just this one.
related: [kubectl, k9s]
twins: [kubectl]
