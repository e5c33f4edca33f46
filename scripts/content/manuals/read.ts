// The text of a manual page, or of a program's own help.
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import zlib from 'node:zlib';

import { run } from './cache';
import { pageName, type Unpacked } from './packages';

/** Wide enough that prose never wraps, so a line that starts with a dash is a flag's definition. */
const PAGE_WIDTH = 1000;
/** Cloud clients written in Python take several seconds to print their help. */
const HELP_TIMEOUT_MS = 30_000;
const NOBODY = 65534;

/** A page about a command comes before one of the same name about a file format. */
export function findPage(source: Unpacked, name: string): string | undefined {
  const pages = source.files.filter((file) => pageName(file) === name);
  return pages.find((file) => /man[168]\//.test(file)) ?? pages[0];
}

/** Follows links within the package. Undefined when the page points into another one. */
export async function readPage(source: Unpacked, file: string): Promise<string | undefined> {
  const full = path.join(source.root, file);
  const follow = (target: string) => {
    const next = findPage(source, pageName(`man/man1/${path.basename(target)}`) ?? '');
    return next && next !== file ? readPage(source, next) : undefined;
  };
  if (!fs.existsSync(full)) return follow(fs.readlinkSync(full));
  const bytes = fs.readFileSync(full);
  const roff = (file.endsWith('.gz') ? zlib.gunzipSync(bytes) : bytes).toString();
  const included = /^(?:[.']\\".*\n)*\.so (\S+)\s*$/.exec(roff)?.[1];
  if (included) return follow(included);
  const text = await run(
    'env',
    [`MANWIDTH=${PAGE_WIDTH}`, 'man', '--nh', '--nj', '-E', 'ascii', '-l', full],
    path.dirname(path.dirname(full)),
  );
  return text.replace(/ {20,}/g, ' '.repeat(20));
}

export function findProgram(source: Unpacked, name: string): string | undefined {
  return source.files.find(
    (file) => path.basename(file) === name && /\/(?:s?bin|games)$/.test(path.dirname(file)),
  );
}

/** Runs unprivileged, with no network and no sight of other processes, in case a program ignores --help. */
export function readHelp(source: Unpacked, program: string, args: string[]): Promise<string> {
  const within = (...folders: string[]) => folders.map((folder) => path.join(source.root, folder)).join(':');
  const isolated = [
    '--user',
    '--net',
    '--pid',
    '--fork',
    '--kill-child',
    path.join(source.root, program),
    ...args,
  ];
  const options = {
    ...(process.getuid?.() === 0 && { uid: NOBODY, gid: NOBODY }),
    cwd: '/',
    timeout: HELP_TIMEOUT_MS,
    killSignal: 'SIGKILL' as const,
    env: {
      PATH: `${within('bin', 'usr/bin')}:/usr/bin:/bin`,
      LD_LIBRARY_PATH: within('usr/lib', 'usr/lib/x86_64-linux-gnu', 'usr/lib/aarch64-linux-gnu'),
      PYTHONPATH: within('usr/lib/python3/dist-packages'),
      HOME: '/nonexistent',
      COLUMNS: String(PAGE_WIDTH),
      PAGER: 'cat',
      NODE_ENV: 'production' as const,
    },
  };
  // Many programs print their help to stderr, and exit with an error.
  return new Promise((resolve) => {
    const child = execFile('unshare', isolated, options, (_, stdout, stderr) =>
      resolve(`${stdout}\n${stderr}`.replace(/\x1b\[[\d;]*m|.[\b]/g, '')),
    );
    child.stdin?.end();
  });
}
