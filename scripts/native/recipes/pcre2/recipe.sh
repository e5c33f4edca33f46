# fish's regular expressions, over 32-bit characters.
source=pcre2=10.42-1+deb12u2
needs=(musl)

build() {
  autoreconf -fi
  ./configure "${CROSS[@]}" --disable-shared --disable-pcre2-8 --enable-pcre2-32
  make src/pcre2_chartables.c
  make libpcre2-32.la
  install -D -t "$OUT/lib" .libs/libpcre2-32.a
  install -D -t "$OUT/include" src/pcre2.h
}
