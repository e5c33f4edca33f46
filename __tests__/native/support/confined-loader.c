/* Stands where libloader.so would, in PHONE/lib*, and runs the real one under qemu with a phone's limits:
 * nothing in PHONE/data can be executed or hard-linked, and this machine's /etc, /usr and /tmp cannot be opened.
 * Each process's system calls go to a file in PHONE/trace. */
#include <errno.h>
#include <fcntl.h>
#include <libgen.h>
#include <limits.h>
#include <linux/filter.h>
#include <linux/landlock.h>
#include <linux/seccomp.h>
#include <stddef.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <sys/prctl.h>
#include <sys/syscall.h>
#include <time.h>
#include <unistd.h>

#define EVERYTHING ((LANDLOCK_ACCESS_FS_REFER << 1) - 1)
#define READ (LANDLOCK_ACCESS_FS_READ_FILE | LANDLOCK_ACCESS_FS_READ_DIR)
#define EXECUTE LANDLOCK_ACCESS_FS_EXECUTE

static void check(long result, const char *what) {
  if (result >= 0) return;
  perror(what);
  exit(99);
}

static char *join(const char *folder, const char *name) {
  char *path;
  check(asprintf(&path, "%s/%s", folder, name), "asprintf");
  return path;
}

static void allow(int rules, const char *path, unsigned long long access) {
  struct landlock_path_beneath_attr rule = {.allowed_access = access, .parent_fd = open(path, O_PATH | O_CLOEXEC)};
  check(syscall(SYS_landlock_add_rule, rules, LANDLOCK_RULE_PATH_BENEATH, &rule, 0), path);
}

static void confine(const char *phone, const char *programs) {
  struct landlock_ruleset_attr handled = {.handled_access_fs = EVERYTHING};
  int rules = syscall(SYS_landlock_create_ruleset, &handled, sizeof handled, 0);
  check(rules, "These tests need Landlock (Linux 5.19 or later)");
  allow(rules, join(phone, "data"), EVERYTHING & ~EXECUTE);
  allow(rules, join(phone, "trace"), EVERYTHING & ~EXECUTE);
  allow(rules, programs, READ | EXECUTE);
  allow(rules, QEMU, LANDLOCK_ACCESS_FS_READ_FILE | EXECUTE);
  allow(rules, "/dev", READ | LANDLOCK_ACCESS_FS_WRITE_FILE);
  allow(rules, "/proc", READ);
  check(prctl(PR_SET_NO_NEW_PRIVS, 1, 0, 0, 0), "prctl");
  check(syscall(SYS_landlock_restrict_self, rules, 0), "Landlock");

  struct sock_filter no_hard_links[] = {
      BPF_STMT(BPF_LD | BPF_W | BPF_ABS, offsetof(struct seccomp_data, nr)),
      BPF_JUMP(BPF_JMP | BPF_JEQ | BPF_K, SYS_linkat, 0, 1),
      BPF_STMT(BPF_RET | BPF_K, SECCOMP_RET_ERRNO | EACCES),
      BPF_STMT(BPF_RET | BPF_K, SECCOMP_RET_ALLOW),
  };
  struct sock_fprog filter = {sizeof no_hard_links / sizeof *no_hard_links, no_hard_links};
  check(prctl(PR_SET_SECCOMP, SECCOMP_MODE_FILTER, &filter), "seccomp");
}

int main(int argc, char **argv) {
  char *programs = dirname(strdup(argv[0])), *phone = dirname(strdup(programs));
  /* Children inherit the limits, and Landlock stacks only 16 deep. */
  if (open("/etc/passwd", O_RDONLY | O_CLOEXEC) >= 0) confine(phone, programs);

  struct timespec now;
  clock_gettime(CLOCK_MONOTONIC, &now);
  char *trace;
  check(asprintf(&trace, "%s/trace/%d-%ld", phone, getpid(), now.tv_nsec), "asprintf");
  char *first[] = {QEMU, "-strace", "-D", trace, "-0", argv[0], join(programs, "loader.arm64")};
  size_t count = sizeof first / sizeof *first;
  char **command = calloc(count + argc, sizeof *command);
  memcpy(command, first, sizeof first);
  memcpy(command + count, argv + 1, (argc - 1) * sizeof *argv);
  check(execv(QEMU, command), QEMU);
}
