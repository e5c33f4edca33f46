// Downloads are kept outside the project, and fetched once.
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** apt-file's list of manual pages is the largest output, at about 15 MB. */
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

export const CACHE = process.env.MANUALS_CACHE ?? path.join(os.tmpdir(), 'linux-learning-terminal-manuals');

export async function run(program: string, args: string[], cwd?: string): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args, { cwd, maxBuffer: MAX_OUTPUT_BYTES });
  return stdout;
}

/** The cache's folder of this name. `fill` runs only the first time, even when several snapshots run at once. */
export async function cachedFolder(
  name: string,
  fill: (folder: string) => Promise<unknown>,
): Promise<string> {
  const folder = path.join(CACHE, name);
  if (fs.existsSync(folder)) return folder;
  fs.mkdirSync(path.dirname(folder), { recursive: true });
  const draft = fs.mkdtempSync(`${folder}.draft-`);
  try {
    fs.chmodSync(draft, 0o755);
    await fill(draft);
    if (!fs.existsSync(folder)) fs.renameSync(draft, folder);
  } finally {
    fs.rmSync(draft, { recursive: true, force: true });
  }
  return folder;
}
