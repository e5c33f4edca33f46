name: s3cmd
category: containers-cloud
level: Intermediate
tier: 3
summary: Move files to and from S3-compatible object storage
keywords: [bucket, minio, upload backup, object store, spaces]
syntax: s3cmd [OPTION]... COMMAND [ARGUMENT]...
description: >-
  A small client for Amazon S3 and the many services that copy its interface. It suits backup
  scripts that need nothing else from a cloud.
package: s3cmd
flags:
- {flag: --configure, meaning: 'Ask for the keys and endpoint, and save them'}
- {flag: '-r, --recursive', meaning: Include everything below a directory or prefix}
- {flag: '-n, --dry-run', meaning: Show what would be transferred}
examples:
- code: s3cmd ls s3://my-bucket
  explain: List the objects in s3://my-bucket
  also:
  - aws s3 ls s3://my-bucket
- code: s3cmd put backups/site.tar.gz s3://my-bucket/
  explain: Upload backups/site.tar.gz to s3://my-bucket/
  also:
  - aws s3 cp backups/site.tar.gz s3://my-bucket/
- code: s3cmd sync -n site/ s3://my-bucket/
  explain: Preview a sync of site/ to s3://my-bucket/
tips:
- For a provider other than Amazon, set both host_base and host_bucket in ~/.s3cfg.
related: [aws, rclone, restic]
twins: [aws, rclone]
