# Shared by the scripts in this folder.
set -euo pipefail
shopt -s inherit_errexit
export LC_ALL=C.UTF-8

NATIVE=$(cd "$(dirname "${BASH_SOURCE[0]}")" && pwd)
PROJECT=$(cd "$NATIVE/../.." && pwd)
# Outside the clone, so that a fresh clone reuses it.
CACHE=${NATIVE_CACHE:-${XDG_CACHE_HOME:-$HOME/.cache}/linux-learning-terminal/native}
KOTLIN_PREFIX=$CACHE/kotlin
SSHD_PREFIX=$CACHE/sshd

fail() {
  echo "$*" >&2
  exit 1
}

require_tools() {
  for tool; do
    command -v "$tool" >/dev/null || fail "$tool is missing. Run: bash scripts/native/install-toolchain.sh"
  done
}

# A short hash of the files' contents, wherever the clone lies.
hash_files() {
  cat "$@" | sha256sum | cut -c1-16
}
