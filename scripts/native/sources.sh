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

# newest_revision VERSION OFFERED...: prints the newest that is the same upstream release, and no older than VERSION.
newest_revision() {
  local pinned=$1 offered newest=
  for offered in "${@:2}"; do
    if [ "${offered%-*}" = "${pinned%-*}" ] && dpkg --compare-versions "$offered" ge "${newest:-$pinned}"; then
      newest=$offered
    fi
  done
  echo "$newest"
}

# download_source NAME=VERSION: keeps the package's files in $CACHE/sources/NAME=VERSION.
# Debian drops a revision once it has a fixed one, so a later one may be fetched. apt checks it against the signed index.
download_source() {
  local kept=$CACHE/sources/$1 name=${1%%=*} offered version
  [ -d "$kept" ] && return
  update_source_lists
  mapfile -t offered < <(apt-cache "${APT_OPTIONS[@]}" showsrc --only-source "$name" | sed -n 's/^Version: //p')
  version=$(newest_revision "${1#*=}" "${offered[@]}")
  [ "$version" ] || fail "Debian has no revision of $1 or later. Name one of these in its recipe: ${offered[*]}"
  rm -rf "$kept.partial" && mkdir -p "$kept.partial"
  (cd "$kept.partial" && apt-get "${APT_OPTIONS[@]}" source -qq --only-source --download-only "$name=$version")
  mv "$kept.partial" "$kept"
}

# fetched_source NAME=VERSION: prints the name and the version that was really fetched for it.
fetched_source() {
  echo "${1%%=*} $(sed -n '/^Version: /{s///p;q}' "$CACHE/sources/$1"/*.dsc)"
}

# unpack_source NAME=VERSION FOLDER: with Debian's patches applied.
unpack_source() {
  download_source "$1"
  dpkg-source --no-copy -x "$CACHE/sources/$1"/*.dsc "$2"
}
