name: k9s
category: containers-cloud
level: Intermediate
tier: 3
summary: Browse a Kubernetes cluster in a full-screen terminal view
keywords: [kubernetes dashboard, tui, watch pods, cluster monitor, interactive]
syntax: k9s [OPTION]...
description: >-
  Shows live lists of cluster resources, with single keys for logs, shells and edits. It saves
  typing the same kubectl commands over and over.
package: conda:k9s
flags:
- {flag: '-n, --namespace', value: NAME, meaning: Start in this namespace}
- {flag: --context, value: NAME, meaning: Use this saved cluster and user}
- {flag: --readonly, meaning: Disable everything that changes the cluster}
examples:
- code: k9s -n shop
  explain: Browse the cluster full-screen, starting in the namespace shop
- code: k9s --context staging
  explain: Browse the cluster of the context staging full-screen
- code: k9s --readonly
  explain: Browse the cluster full-screen with changes disabled
tips:
- Type a colon and a resource name, such as :deploy, to change view; ? lists the keys.
related: [kubectl, kubectx, top]
twins: [kubectl]
