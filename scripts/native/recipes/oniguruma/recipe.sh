# jq's regular expressions.
source=libonig=6.9.8-1
needs=(musl)

build() {
  autoreconf -fi
  ./configure "${CROSS[@]}" --prefix= --disable-shared
  make -C src install DESTDIR="$OUT"
  rm "$OUT"/lib/*.la
}
