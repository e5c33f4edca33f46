#!/bin/bash
# Builds the arm64 programs and the package archives into build/native. See docs/android.md.
. "$(dirname "$0")/common.sh"
. "$NATIVE/sources.sh"

LIBRARIES=(musl ncurses oniguruma pcre2 libstdcxx)
PROGRAMS=(bash busybox dropbear)
PACKAGES=(zsh jq fish)
RECIPES=("${LIBRARIES[@]}" "${PROGRAMS[@]}" "${PACKAGES[@]}")
DESTINATION=$PROJECT/build/native
LICENCES=$DESTINATION/assets/real-shell/licences

read_recipe() {
  . "$NATIVE/recipes/$1/recipe.sh"
}

# The folder in the cache, named by the hash of the inputs. musl is linked at run time, so its patches count for musl alone.
output_of() (
  read_recipe "$1"
  inputs=("$NATIVE/cross.sh" "$NATIVE/recipes/$1"/*)
  for need in "${needs[@]}"; do inputs+=("$NATIVE/recipes/$need/recipe.sh"); done
  echo "$CACHE/built/$1-$(hash_files "${inputs[@]}")"
)

build_recipe() (
  read_recipe "$1"
  output=$(output_of "$1")
  # A result counts only beside the source that it came from, which must be offered with it.
  [ -d "$output" ] && [ -d "$CACHE/sources/$source" ] && return
  rm -rf "$output"
  require_tools aarch64-linux-gnu-g++ dpkg-source bison autoreconf libtoolize cmake tic
  libraries=()
  for need in "${needs[@]}"; do libraries+=("$(output_of "$need")"); done
  log=$CACHE/logs/$1.log
  echo "Building $1"
  SECONDS=0
  bash "$NATIVE/cross.sh" "$1" "$output.partial" "${libraries[@]}" >"$log" 2>&1 </dev/null ||
    fail "$(tail -n 30 "$log")"$'\n'"$1 did not build. The whole log is $log"
  mv "$output.partial" "$output"
  echo "Built $1 in $SECONDS s"
)

# Packs a package and prints its catalogue entry. Not .tar.gz: Android's asset packer unzips such a file.
pack() (
  read_recipe "$1"
  version=${source#*=} && version=${version%-*}
  archive=$DESTINATION/assets/packages/$1-$version.tgz
  cd "$(output_of "$1")/package"
  # The app can create neither links nor modes. Fixed owners and times give the same files the same sha256.
  tar --format=ustar --dereference --hard-dereference --sort=name --mtime=@0 --owner=0 --group=0 --numeric-owner \
    --mode=a=rX,u+w -c -- * | gzip -9n >"$archive"
  printf '{"id":"%s","name":"%s","version":"%s","sizeBytes":%d,"sha256":"%s","url":"%s"}\n' \
    "$1" "$1" "$version" "$(stat -c %s "$archive")" "$(sha256sum <"$archive" | cut -c1-64)" "${archive##*/}"
)

mkdir -p "$CACHE/logs"
# Two clones may share the cache.
exec 9>"$CACHE/lock" && flock 9
for name in "${RECIPES[@]}"; do build_recipe "$name"; done

rm -rf "$DESTINATION" && mkdir -p "$DESTINATION/assets/packages"
for name in "${LIBRARIES[@]}" "${PROGRAMS[@]}"; do cp -r "$(output_of "$name")/app/." "$DESTINATION"; done
# Debian's copyright files only point to these.
cp /usr/share/common-licenses/GPL-{2,3} "$LICENCES"
for name in "${RECIPES[@]}"; do (read_recipe "$name" && fetched_source "$source"); done >"$LICENCES/sources.txt"
entries=$(for name in "${PACKAGES[@]}"; do pack "$name"; done | paste -sd,)
echo "[$entries]" >"$DESTINATION/assets/packages/catalogue.json"
echo "The programs and packages are in build/native"
