# The ssh client, scp and the key tools, in one program that acts on the name it is called by.
source=dropbear=2022.83-1+deb12u4
needs=(musl)

build() {
  cat >localoptions.h <<OPTIONS
#define DROPBEAR_PATH_SSH_PROGRAM "/bin/ssh"
#define DROPBEAR_DEFAULT_CLI_AUTHKEY "~/.ssh/id_ed25519"
#define DROPBEAR_SVR_PASSWORD_AUTH 0
OPTIONS
  ./configure "${CROSS[@]}" --enable-bundled-libtom \
    --disable-{zlib,syslog,lastlog,utmp,utmpx,wtmp,wtmpx,pututline,pututxline}
  make PROGRAMS='dbclient dropbearkey dropbearconvert scp' MULTI=1 SCPPROGRESS=1
  add_program dropbearmulti dropbear
}
