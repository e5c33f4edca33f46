# Android has no terminfo database, so the few entries that we need are compiled in.
source=ncurses=6.4-4
needs=(musl)

build() {
  ./configure "${CROSS[@]}" --prefix= --with-build-cc=gcc --enable-widec --enable-overwrite --disable-database \
    --with-fallbacks=xterm-256color,xterm,vt100,dumb --without-shared --without-debug \
    --without-{ada,cxx,cxx-binding,manpages,progs,tests}
  make -C include install DESTDIR="$OUT"
  make -C ncurses install DESTDIR="$OUT"
  for name in ncurses curses tinfo; do ln -s libncursesw.a "$OUT/lib/lib$name.a"; done
}
