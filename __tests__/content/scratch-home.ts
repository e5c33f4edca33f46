import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Runs a script with real bash in a throwaway copy of the learner's home. */
export function runInScratchHome(script: string) {
  const home = fs.mkdtempSync(path.join(os.tmpdir(), 'home-'));
  try {
    fs.cpSync('content/home', home, { recursive: true });
    const env = { PATH: '/usr/bin:/bin', HOME: home, LC_ALL: 'C', TZ: 'UTC' };
    const { stdout } = spawnSync('bash', ['-c', script], {
      cwd: home,
      env,
      input: '',
      encoding: 'utf8',
      timeout: 10_000,
    });
    return stdout.replaceAll(home, '/home/learner');
  } finally {
    fs.rmSync(home, { recursive: true, force: true });
  }
}
