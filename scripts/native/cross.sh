# Builds one recipe for arm64 against our musl: cross.sh RECIPE OUT LIBRARY_OUT...
#
# A recipe sets `source` (a pinned Debian source package) and `needs` (other recipes), and defines `build`, which
# runs in the unpacked source and fills $OUT. Libraries leave include/ and lib/ there. Programs call add_program or fill
# package/.
. "$(dirname "$0")/common.sh"
. "$NATIVE/sources.sh"

RECIPE=$NATIVE/recipes/$1
OUT=$2
WORK=$CACHE/work/$1
SYSROOT=$WORK/sysroot
GNU=aarch64-linux-gnu
CROSS=(--host=aarch64-linux-musl --build="$(gcc -dumpmachine)")
# Newer phones have 16 KB pages.
ALIGNMENT=-Wl,-z,max-page-size=16384
export MAKEFLAGS=-j${JOBS:-$(nproc)}
export CC=$WORK/cc CXX=$WORK/c++ AR=$GNU-ar RANLIB=$GNU-ranlib STRIP=$GNU-strip CFLAGS=-Os CXXFLAGS=-Os
export PKG_CONFIG_LIBDIR=$SYSROOT/lib/pkgconfig

# write_compiler PATH DRIVER FLAGS: Debian's cross compiler, turned from glibc's headers and libraries to the sysroot's.
write_compiler() {
  cat >"$1" <<SCRIPT
#!/bin/sh
exec $GNU-$2 -nostdinc $3 -isystem "$SYSROOT/include" -isystem "$($GNU-gcc -print-file-name=include)" \\
  -fPIE -mno-outline-atomics -ffunction-sections -fdata-sections -B"$SYSROOT/lib" -L"$SYSROOT/lib" -static-libgcc \\
  $ALIGNMENT -Wl,--gc-sections -Wl,--dynamic-linker=/lib/ld-musl-aarch64.so.1 "\$@"
SCRIPT
  chmod +x "$1"
}

# add_binary FILE PATH_IN_OUT
add_binary() {
  install -D --strip --strip-program="$STRIP" "$1" "$OUT/$2"
}

# add_program FILE NAME: Android installs a file where it may be executed only if its name is lib*.so.
add_program() {
  add_binary "$1" "app/jniLibs/arm64-v8a/lib$2.so"
}

. "$RECIPE/recipe.sh"
rm -rf "$WORK" "$OUT" && mkdir -p "$SYSROOT" "$OUT"
for library in "${@:3}"; do cp -a "$library/." "$SYSROOT"; done
write_compiler "$CC" gcc ''
write_compiler "$CXX" g++ "-isystem \"$SYSROOT/include/c++\" -isystem \"$SYSROOT/include/c++/aarch64-linux-musl\""
unpack_source "$source" "$WORK/source"
cd "$WORK/source"
build
# The licence travels with what was built.
[ -d "$OUT/package" ] && licences=package/share/licences || licences=app/assets/real-shell/licences
install -D -m 644 "$WORK/source/debian/copyright" "$OUT/$licences/${source%%=*}.txt"
cd / && rm -rf "$WORK"
