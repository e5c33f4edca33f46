import { execFileSync } from 'node:child_process';

/** An app is never root. Root's tests borrow an id from Android's range for apps. */
export const APP_USER =
  process.getuid() === 0 ? { uid: 10123, gid: 10123 } : { uid: process.getuid(), gid: process.getgid() };

export const runAsApp = (command: string, args: string[], cwd: string, input?: Buffer) =>
  execFileSync(command, args, { ...APP_USER, cwd, input, encoding: 'utf8' });
