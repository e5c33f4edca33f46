source=bash=5.2.15-2
needs=(musl ncurses)

build() {
  # Debian's system-wide start-up files would be looked for in Android's /etc.
  sed -i '/^#define SYS_BASH/d' config-top.h
  # A cross build cannot run its probes, and would guess no job control and no process substitution.
  ./configure "${CROSS[@]}" --without-bash-malloc --disable-nls --with-curses \
    bash_cv_{job_control_missing,sys_named_pipes,func_sigsetjmp}=present bash_cv_dev_fd=whacky \
    bash_cv_dev_stdin=absent bash_cv_{getcwd_malloc,printf_a_format}=yes \
    bash_cv_{wcontinued_broken,unusable_rtsigs}=no bash_cv_wexitstatus_offset=8
  make bash
  add_program bash bash
}
