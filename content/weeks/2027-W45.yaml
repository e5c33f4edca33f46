theme: A cluster of questions
blurb: Ask Kubernetes for more copies, then read its tables and its JSON to see what is unwell.
scenarios:
  - title: More copies for the sale
    task: |
      The sale starts in an hour. The shop runs on Kubernetes as a deployment called `web`, in the namespace `shop`.

      Write one `kubectl` command that scales that deployment to 5 replicas.
    hints:
      - The subcommand is `scale`, followed by the kind of thing and its name.
      - '`--replicas=5` sets the number of copies.'
      - Name the target as `deployment web`, and choose the namespace with `-n`.
    solution: kubectl scale deployment web --replicas=5 -n shop
    steps:
      - code: kubectl scale deployment web
        says: Changes how many copies this deployment runs.
      - code: --replicas=5
        says: The number that you want.
      - code: -n shop
        says: The namespace that it lives in.
    alternative: kubectl --namespace shop scale --replicas=5 deployment/web
    accepted:
      - kubectl scale deployment/web --replicas=5 -n shop
      - kubectl scale deploy/web --replicas=5 -n shop
      - kubectl scale deploy web --replicas=5 -n shop
      - kubectl scale deployments web --replicas=5 -n shop
      - kubectl scale deployments/web --replicas=5 -n shop
      - kubectl scale deployment.apps/web --replicas=5 -n shop
      - kubectl scale deployments.apps web --replicas=5 -n shop
      - kubectl scale deployment web --replicas=5 -n=shop
      - kubectl scale deployment/web --replicas=5 -n=shop
      - kubectl scale deployment web --replicas 5 --namespace=shop
      - kubectl scale deployment/web --replicas 5 -n shop
      - kubectl -n shop scale deployment web --replicas=5
      - kubectl -n shop scale deployment/web --replicas=5
      - kubectl -n shop scale deploy web --replicas=5
      - kubectl -n shop scale deploy/web --replicas=5
    wrong:
      - answer: kubectl scale deployment web --replicas=5
        why: Without -n it looks in your current namespace.
      - answer: kubectl scale pod web --replicas=5 -n shop
        why: A pod is one copy. It is the deployment that is scaled.
    commands: [kubectl]

  - title: Running, but not ready
    task: |
      `pods.txt` was saved from `kubectl get pods`. Its `READY` column, such as `1/2`, says how many of a pod's containers are ready and how many it has. A pod can say `Running` and still not be well.

      Print the name of each pod whose status is `Running` but whose containers are not all ready. One name a line, in any order.
    setup: |
      row() { roll id 1000 9999; printf '%-16s %-7s %-11s %-10s %s\n' $1-$id $2 $3 0 4h; }
      {
        echo 'NAME             READY   STATUS      RESTARTS   AGE'
        row web 2/2 Running; row web 1/2 Running; row migrate 0/1 Completed; row search $(by 0/1 1/1 0/1) Running
        row queue 1/1 Running; row mail 0/1 Pending; row proxy $(by 2/3 1/4 3/3) Running; row metrics 3/3 Running
      } > pods.txt
    check: {output: unordered}
    hints:
      - You need to compare the two numbers in the second column with each other.
      - In awk, `split($2, n, "/")` puts them in `n[1]` and `n[2]`.
      - Print `$1` when `$3 == "Running"` and the first number is smaller than the second.
    solution: awk '{split($2, n, "/")} $3 == "Running" && n[1] < n[2] {print $1}' pods.txt
    steps:
      - code: split($2, n, "/")
        says: Breaks the READY column into its two numbers.
      - code: $3 == "Running" && n[1] < n[2]
        says: Picks running pods that are short of a ready container.
    alternative: grep Running pods.txt | grep -vE ' ([0-9]+)/\1 ' | cut -d' ' -f1
    wrong:
      - answer: grep Running pods.txt | grep ' 0/' | cut -d' ' -f1
        why: A pod with 1 of 2 ready is not well either.
      - answer: awk 'NR > 1 {split($2, n, "/"); if (n[1] < n[2]) print $1}' pods.txt
        why: That includes pods that have finished or not yet started.
    commands: [awk, kubectl]

  - title: Containers with no memory limit
    task: |
      One greedy container can starve a whole node. `pods.json` has an `items` array of pods. Each has a `metadata.name` and a list `spec.containers`, and a container's limit, if it has one, is at `resources.limits.memory`.

      Print `pod/container`, using their names, for every container that has no memory limit. One a line, in any order. Any part of that path may be missing.
    setup: |
      roll id 10 99
      jq . > pods.json <<EOF
      {"items": [
       {"metadata": {"name": "web-$id"}, "spec": {"containers": [
        {"name": "app", "resources": {"limits": {"memory": "512Mi"}}}, {"name": "$(by logger tracer agent)", "resources": {}}]}},
       {"metadata": {"name": "$(by search index queue)-0"}, "spec": {"containers": [
        {"name": "engine", "resources": {"requests": {"memory": "1Gi"}, "limits": {"cpu": "2"}}}]}},
       {"metadata": {"name": "db-0"}, "spec": {"containers": [{"name": "postgres", "resources": {"limits": {"cpu": "1", "memory": "2Gi"}}}]}},
       {"metadata": {"name": "cron-$((id + 7))"}, "spec": {"containers": [{"name": "$(by report sweep sync)"}]}}]}
      EOF
    check: {output: unordered}
    hints:
      - Once you have stepped into a container, the pod's name is out of reach, so save it first.
      - '`.metadata.name as $pod | ...` keeps it in a variable. In jq, a path that is missing gives `null`.'
      - Go through `.spec.containers[]`, select those where `.resources.limits.memory == null`, and print `"\($pod)/\(.name)"`.
    solution: |
      jq -r '.items[] | .metadata.name as $pod | .spec.containers[]
        | select(.resources.limits.memory == null) | "\($pod)/\(.name)"' pods.json
    steps:
      - code: .metadata.name as $pod
        says: Saves the pod's name for later.
      - code: .spec.containers[]
        says: Takes each of the pod's containers.
      - code: select(.resources.limits.memory == null)
        says: Keeps those with no limit, at whichever level the path runs out.
    alternative: jq -r '.items[] | .metadata.name + "/" + (.spec.containers[] | .name + " " + (.resources.limits.memory // "none"))' pods.json | sed -n 's/ none$//p'
    wrong:
      - answer: jq -r '.items[] | .metadata.name as $p | .spec.containers[] | select(.resources.limits == null) | "\($p)/\(.name)"' pods.json
        why: One container limits its CPU but not its memory.
      - answer: jq -r '.items[] | .metadata.name as $p | .spec.containers[0] | select(.resources.limits.memory == null) | "\($p)/\(.name)"' pods.json
        why: Only the first container of each pod is checked.
    commands: [jq, kubectl]
