source=jq=1.6-2.1+deb12u3
needs=(musl oniguruma)

build() {
  autoreconf -fi
  ./configure "${CROSS[@]}" --disable-{shared,docs,maintainer-mode,valgrind} CPPFLAGS=-D_GNU_SOURCE
  make src/builtin.inc src/version.h
  make jq
  add_binary jq package/bin/jq
}
