source=zsh=5.9-4
needs=(musl ncurses)

# Completion for commands that the real shell has. Each file slows the install, and each start of zsh.
COMPLETIONS=(
  awk basename bash cat chmod chown cp cut date dd df diff du env find grep gzip head id jq killall less ln ls mkdir
  mktemp mv pgrep ps readlink rm rmdir sed seq sh sort ssh stat tail tar tee timeout touch tr uname uniq wc wget xargs zip
)

build() {
  ./configure "${CROSS[@]}" --with-tcsetpgrp --enable-multibyte --with-term-lib=ncursesw \
    --disable-{dynamic,gdbm,etcdir,zshenv,zshrc,zprofile,zlogin,zlogout,site-fndir} \
    zsh_cv_sys_path_dev_fd=/proc/self/fd
  # Nothing can be loaded at run time, so link in the modules that completion and everyday scripts use.
  sed -i -E '/^name=zsh\/(complist|computil|zutil|parameter|zleparameter|datetime|mathfunc|regex|stat|system|terminfo) /s/link=[a-z]+/link=static/' config.modules
  make prep
  make -C Src zsh
  add_binary Src/zsh package/libexec/zsh

  local share=$OUT/package/share/zsh
  install -D "$RECIPE/launcher.sh" "$OUT/package/bin/zsh"
  install -D -t "$share" "$RECIPE/zshrc"
  install -D -t "$share/functions" Completion/{compinit,compaudit,compdump,compinstall} Completion/{Base,Zsh}/*/_* \
    Completion/Unix/Type/_* Functions/Misc/{add-zsh-hook,colors,is-at-least,zmv}
  for name in "${COMPLETIONS[@]}"; do install -t "$share/functions" "Completion/Unix/Command/_$name"; done
}
