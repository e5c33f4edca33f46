source=busybox=1:1.35.0-4+deb12u1
needs=(musl)

build() {
  # Its partial links cannot drop unused sections. Its last link asks for that again.
  local make=(make CC="$CC -Wl,--no-gc-sections" CROSS_COMPILE="$GNU-")
  "${make[@]}" defconfig
  # Turn off every applet but those listed, and keep the defaults of their features.
  sed -n 's/^IF_\([A-Z0-9_]*\)(.*APPLET.*/\1/p' include/applets.h | sort -u |
    grep -vxFf <(grep -v '^#' "$RECIPE/applets.txt" | tr ' a-z' '\nA-Z') >unwanted
  printf '%s\n' FEATURE_{SUID,UTMP,WTMP,SYSLOG,SHADOWPASSWDS} USE_BB_{PWD_GRP,SHADOW} >>unwanted
  # busybox's own TLS checks no certificate.
  printf '%s\n' FEATURE_WGET_{HTTPS,OPENSSL} >>unwanted
  sed 's/.*/s|^CONFIG_&=y|# CONFIG_& is not set|/' unwanted | sed -i -f - .config
  sed -i -E 's/^# (CONFIG_(PIE|LOCALE_SUPPORT|UNICODE_(USING_LOCALE|WIDE_WCHARS|COMBINING_WCHARS))) is not set/\1=y/
    s/^(CONFIG_LAST_SUPPORTED_WCHAR)=.*/\1=0/' .config
  "${make[@]}" oldconfig < <(yes '')
  "${make[@]}" busybox busybox.links
  add_program busybox busybox
  sed 's|.*/||' busybox.links | sort -u | install -D -m 644 /dev/stdin "$OUT/app/assets/real-shell/applets"
}
