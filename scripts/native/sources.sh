# Fetches Debian source packages from the mirrors that this machine already uses.
# apt gets lists of its own, so this needs neither root nor a deb-src line.

APT_STATE=$CACHE/apt
APT_OPTIONS=(
  -o "Dir::Etc::SourceList=$APT_STATE/sources.list" -o Dir::Etc::SourceParts=-
  -o "Dir::State::Lists=$APT_STATE/lists" -o "Dir::Cache=$APT_STATE" -o APT::Sandbox::User=root
)

update_source_lists() {
  mkdir -p "$APT_STATE/lists/partial"
  apt-get indextargets 'Identifier: Packages' 'Origin: Debian' \
    --format 'deb-src [signed-by=/usr/share/keyrings/debian-archive-keyring.gpg] $(REPO_URI) $(RELEASE) main' |
    sort -u >"$APT_STATE/sources.list"
  [ -s "$APT_STATE/sources.list" ] || fail "apt knows no Debian mirror. Use Debian 12, and run apt-get update."
  apt-get "${APT_OPTIONS[@]}" update -qq
}

# download_source NAME=VERSION: keeps the package's files in $CACHE/sources/NAME=VERSION.
download_source() {
  local kept=$CACHE/sources/$1
  [ -d "$kept" ] && return
  update_source_lists
  rm -rf "$kept.partial" && mkdir -p "$kept.partial"
  (cd "$kept.partial" && apt-get "${APT_OPTIONS[@]}" source -qq --only-source --download-only "$1") ||
    fail "Could not fetch $1. If Debian has replaced it, pin one of these in its recipe:
$(apt-cache "${APT_OPTIONS[@]}" madison "${1%%=*}")"
  mv "$kept.partial" "$kept"
}

# unpack_source NAME=VERSION FOLDER: with Debian's patches applied.
unpack_source() {
  download_source "$1"
  dpkg-source --no-copy -x "$CACHE/sources/$1"/*.dsc "$2"
}
