# fish's C++ library. Debian's own build of it assumes glibc.
source=gcc-12=12.2.0-14+deb12u1
needs=(musl)

build() {
  tar -xf gcc-12.2.0-dfsg.tar.xz --strip-components=1 --exclude='*/gcc/testsuite'
  # The full gcc build would choose this header.
  cp libgcc/gthr-posix.h libgcc/gthr-default.h
  mkdir -p objects/libstdc++-v3 && ln -s ../libgcc objects/libgcc && cd objects/libstdc++-v3
  # The C driver, because the C++ one would link the library that is being built.
  CXX=$CC ../../libstdc++-v3/configure "${CROSS[@]}" --prefix= --with-gxx-include-dir=/include/c++ --with-pic \
    --disable-{shared,multilib,nls,libstdcxx-pch,libstdcxx-filesystem-ts,libstdcxx-dual-abi,libstdcxx-verbose}
  make -C include
  make -C libsupc++
  make -C src
  make -C include install DESTDIR="$OUT"
  make -C libsupc++ install-data DESTDIR="$OUT"
  install -D -t "$OUT/lib" src/.libs/libstdc++.a
  "$CC" $CFLAGS -c "$RECIPE/glibc-calls.c" -o "$OUT/lib/glibc-calls.o"
}
