# The C library, which is also the loader that starts every program.
source=musl=1.2.3-1
needs=()

build() {
  for change in "$RECIPE"/*.patch; do patch -p1 --fuzz=0 <"$change"; done
  CC=$GNU-gcc CFLAGS=-mno-outline-atomics LDFLAGS=$ALIGNMENT \
    ./configure "${CROSS[@]}" --prefix= --disable-static --disable-wrapper
  make install DESTDIR="$OUT"
  cp -rL "/usr/$GNU/include"/{linux,asm,asm-generic,mtd} "$OUT/include"
  add_program lib/libc.so loader
}
