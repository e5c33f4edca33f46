#!/bin/bash
# Installs, on Debian 12, what `pnpm native:build` needs. With --tests, also what `pnpm test:native` needs.
. "$(dirname "$0")/common.sh"

# The version that React Native's Gradle build uses.
KOTLIN_VERSION=2.1.20

packages=(
  build-essential g++-aarch64-linux-gnu linux-libc-dev-arm64-cross dpkg-dev debian-archive-keyring
  autoconf automake libtool bison cmake pkgconf ncurses-bin xz-utils bzip2
)
for_tests=(qemu-user-static default-jdk-headless openssh-client libwrap0 libnss-wrapper)
[ "${1:-}" = --tests ] && packages+=("${for_tests[@]}")

as_root=(env DEBIAN_FRONTEND=noninteractive)
[ "$(id -u)" = 0 ] || as_root=(sudo "${as_root[@]}")
"${as_root[@]}" apt-get update -qq
"${as_root[@]}" apt-get install -y -qq --no-install-recommends "${packages[@]}"
[ "${1:-}" = --tests ] || exit 0

if [ ! -x "$KOTLIN_PREFIX/bin/kotlinc" ]; then
  command -v micromamba >/dev/null || fail "Debian's Kotlin is too old, so it comes from conda-forge. Install micromamba first."
  micromamba create -q -y -p "$KOTLIN_PREFIX" -c conda-forge --no-deps "kotlin=$KOTLIN_VERSION"
fi

# Unpacked and not installed, because installing it would start a server on this machine.
rm -rf "$SSHD_PREFIX" && mkdir -p "$SSHD_PREFIX" && cd "$SSHD_PREFIX"
apt-get download -qq -o APT::Sandbox::User=root openssh-server
dpkg-deb -x openssh-server_*.deb .
