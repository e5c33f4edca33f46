import { readdirSync, readFileSync } from 'node:fs';

function readOrNothing(path: string): string {
  try {
    return readFileSync(path, 'utf8');
  } catch {
    // It ended while we looked.
    return '';
  }
}

const threadsOf = (pid: number) => readdirSync(`/proc/${pid}/task`).map((id) => `/proc/${pid}/task/${id}`);

export const isRunning = (pid: number) => /\) [^Z]/.test(readOrNothing(`/proc/${pid}/stat`));

/** What a process holds that a shell could leak. Zombies count as children. */
export function holdings(pid: number) {
  return {
    descriptors: readdirSync(`/proc/${pid}/fd`).length,
    ptyThreads: threadsOf(pid).filter((thread) => readOrNothing(`${thread}/comm`).startsWith('pty-')).length,
    children: readdirSync('/proc').filter((id) =>
      readOrNothing(`/proc/${id}/status`).includes(`\nPPid:\t${pid}\n`),
    ).length,
  };
}
