// Hands the page real bash on a real pty, through Playwright's bindings. Nothing listens on a socket.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { spawn } from 'node-pty';

import { OUTPUT_WINDOW } from '../../lib/terminal/pty';

export async function provideRealPty(page) {
  const home = fs.mkdtempSync(path.join(os.tmpdir(), 'real-pty-'));
  const env = { PATH: process.env.PATH, HOME: home, LANG: 'C.UTF-8', PS1: 'real$ ' };
  const shells = new Map();
  // The page may have gone by the time a shell has its last word.
  const report = (...event) =>
    page.evaluate(([id, name, value]) => window.ptyEvents.get(id)?.[name](value), event).catch(() => {});

  const actions = {
    spawn(id, shell, cols, rows) {
      const pty = spawn(shell, ['--norc'], {
        name: 'xterm-256color',
        cols,
        rows,
        cwd: home,
        env,
        encoding: null,
      });
      const state = { pty, inFlight: 0, hasExited: false };
      shells.set(id, state);
      pty.onData((bytes) => {
        if ((state.inFlight += bytes.length) >= OUTPUT_WINDOW) pty.pause();
        report(id, 'data', [...bytes]);
      });
      pty.onExit(({ exitCode, signal }) => {
        state.hasExited = true;
        report(id, 'exit', signal ? 128 + signal : exitCode);
      });
    },
    write: (id, bytes) => shells.get(id).pty.write(Buffer.from(bytes)),
    resize: (id, cols, rows) => shells.get(id).hasExited || shells.get(id).pty.resize(cols, rows),
    kill: (id, signal) => shells.get(id).pty.kill(signal),
    acknowledge(id, count) {
      if ((shells.get(id).inFlight -= count) < OUTPUT_WINDOW) shells.get(id).pty.resume();
    },
  };
  await page.exposeFunction('callPty', (name, ...args) => void actions[name](...args));
  await page.addInitScript(() => {
    window.ptyEvents = new Map();
    window.spawnHostPty = (shell, cols, rows, { data, exit }) => {
      const id = crypto.randomUUID();
      const call =
        (name) =>
        (...args) =>
          void window.callPty(name, id, ...args);
      window.ptyEvents.set(id, { data: (bytes) => data(Uint8Array.from(bytes)), exit });
      call('spawn')(shell, cols, rows);
      return {
        write: (bytes) => call('write')([...bytes]),
        resize: call('resize'),
        kill: call('kill'),
        acknowledge: call('acknowledge'),
      };
    };
  });
  page.on('close', () => {
    for (const { pty, hasExited } of shells.values()) if (!hasExited) pty.kill('SIGKILL');
    fs.rmSync(home, { recursive: true, force: true });
  });
  return { home, liveShells: () => [...shells.values()].filter(({ hasExited }) => !hasExited).length };
}
