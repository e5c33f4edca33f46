source=fish=3.6.0-3.1+deb12u1
needs=(musl ncurses pcre2 libstdcxx)

# Of fish's 900 completions, only those for commands that the real shell has. Each file slows the install.
COMPLETIONS=(
  abbr alias and begin bg bind builtin cd command complete contains echo eval exec exit fg fish for funced funcsave
  function functions history if jobs math not or random read set set_color source status string test time type
  while awk cat chmod chown cp cut date df diff du env find grep gunzip gzip head jq kill killall less ln ls mkdir mv
  ps rm rmdir scp sed seq sort ssh stat tail tar touch tr uniq unzip wc wget xargs
)

build() {
  cmake -B objects -DCMAKE_SYSTEM_NAME=Linux -DCMAKE_SYSTEM_PROCESSOR=aarch64 -DCMAKE_BUILD_TYPE=MinSizeRel \
    -DCMAKE_FIND_ROOT_PATH="$SYSROOT" -DCMAKE_FIND_ROOT_PATH_MODE_{LIBRARY,INCLUDE}=ONLY -DCMAKE_PREFIX_PATH=/ \
    -DCMAKE_EXE_LINKER_FLAGS="$SYSROOT/lib/glibc-calls.o" -DFISH_USE_SYSTEM_PCRE2=ON -DWITH_GETTEXT=OFF -DBUILD_DOCS=OFF
  make -C objects fish
  add_binary objects/fish package/bin/fish

  # fish takes the folders beside its bin/ as its own if both share/fish and etc/fish exist.
  local share=$OUT/package/share/fish
  install -D -t "$OUT/package/etc/fish" "$RECIPE/config.fish"
  install -D -t "$share" share/config.fish
  cp -r share/functions "$share"
  for name in "${COMPLETIONS[@]}"; do install -D -t "$share/completions" "share/completions/$name.fish"; done
}
