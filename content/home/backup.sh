#!/bin/bash
# Packs a folder (docs, unless you name another) into backups/.
set -euo pipefail

folder=${1:-docs}
archive="backups/$(basename "$folder").tar.gz"

mkdir -p backups
tar -czf "$archive" "$folder"
echo "Saved $folder to $archive"
