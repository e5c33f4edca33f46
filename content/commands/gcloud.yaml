name: gcloud
category: containers-cloud
level: Intermediate
tier: 2
summary: Manage Google Cloud from the terminal
keywords: [gcp, compute engine, gke, project, cloud run, google login, log in to a Google account,
  set the active project, SSH into an instance, cluster credentials]
syntax: gcloud GROUP... COMMAND [OPTION]...
description: >-
  Controls Google Cloud's services through nested command groups. Nearly everything happens within a
  project, which you set once or name each time.
package: none
flags:
- {flag: --project, value: ID, meaning: Work in this project}
- {flag: --format, value: FORMAT, meaning: 'Print as json, yaml or a table'}
- {flag: '-q, --quiet', meaning: Take the default answer to every question}
subcommands:
- {name: auth, meaning: Sign in and list accounts}
- {name: config, meaning: Set defaults such as the project}
- {name: compute, meaning: Manage virtual machines and networks}
- {name: storage, meaning: List and copy files in buckets}
examples:
- code: gcloud auth login
  explain: Sign in to Google Cloud
- code: gcloud config set project my-shop
  explain: Make my-shop the default Google Cloud project
- code: gcloud compute instances list
  explain: List the Google Cloud virtual machines
tips:
- Signing in covers this tool only; your own programs need auth application-default login as well.
related: [aws, az, kubectl, terraform]
