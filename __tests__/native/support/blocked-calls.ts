/** Calls for which Android's seccomp filter kills an app's process, on some or all versions. */
const BLOCKED = `
  set_robust_list get_robust_list rseq faccessat2 openat2 fchmodat2 accept membarrier clone3 close_range statx
  setuid setgid setreuid setregid setresuid setresgid setfsuid setfsgid setgroups
  chroot mount umount2 swapon swapoff reboot acct syslog sethostname setdomainname init_module delete_module
  adjtimex clock_adjtime clock_settime settimeofday shmget shmat shmctl semget semop semctl msgget msgsnd msgrcv msgctl
`
  .trim()
  .split(/\s+/);

/** qemu does not know the newest calls by name. TCSETSF is the ioctl behind TCSAFLUSH, which SELinux may refuse. */
const SUSPECT = new RegExp(`\\d (${BLOCKED.join('|')})\\(|Unknown syscall \\d+|TCSETSF`, 'g');

export function blockedCallsIn(traces: string[]): string[] {
  const blocked = traces.flatMap((trace) =>
    [...trace.matchAll(SUSPECT)].map((match) => match[1] ?? match[0]),
  );
  return [...new Set(blocked)];
}
