import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { closeSync, openSync, readSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import type { RealShellModule } from '@/modules/real-shell/binding';

import { APP_USER, runAsApp } from './app-user';

/** Starts Driver.kt, and presents it as Expo presents the module. */
export function startDriver(phone: string, programs: string) {
  const [calls, replies] = [join(phone, 'calls'), join(phone, 'replies')];
  runAsApp('sh', ['-c', 'rm -f calls replies && mkfifo calls replies'], phone);
  const java = `java -Xcheck:jni -XX:+DisplayVMOutputToStderr -XX:-UsePerfData -XX:+UseSerialGC -Duser.timezone=Asia/Kolkata`;
  const command = `exec ${java} -Djava.library.path=. -jar driver.jar "$@" <calls`;
  const child = spawn('sh', ['-c', command, 'sh', phone, programs, String(APP_USER.uid)], {
    ...APP_USER,
    cwd: phone,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [callPipe, replyPipe] = [openSync(calls, 'w'), openSync(replies, 'r')];

  const events = new EventEmitter();
  createInterface({ input: child.stdout }).on('line', (line) => {
    const [name, id, value] = line.split(' ');
    if (name === 'data') events.emit(name, { id: Number(id), bytes: Buffer.from(value, 'base64') });
    else if (name === 'exit') events.emit(name, { id: Number(id), code: Number(value) });
    else events.emit(name, value === 'true');
  });

  const reply = Buffer.alloc(4096);
  function call(...words: (string | number)[]) {
    writeSync(callPipe, `${words.join(' ')}\n`);
    const outcome = reply.toString('utf8', 0, readSync(replyPipe, reply)).trim();
    if (['', 'true', 'false'].includes(outcome)) return outcome === 'true';
    throw new Error(`Call to function 'RealShell.${words[0]}' has been rejected.\n→ Caused by: ${outcome}`);
  }

  const module: RealShellModule = {
    spawn: (...values) => call('spawn', ...values),
    write: (id, bytes) => call('write', id, Buffer.from(bytes).toString('base64')),
    resize: (...values) => call('resize', ...values),
    kill: (...values) => call('kill', ...values),
    acknowledge: (...values) => call('acknowledge', ...values),
    hasJobs: (id) => call('hasJobs', id),
    linkCommands: () => call('linkCommands'),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };

  async function stop() {
    events.removeAllListeners();
    closeSync(callPipe);
    await once(child, 'exit');
    closeSync(replyPipe);
  }
  return { module, call, events, pid: child.pid, stop };
}
