import { expect, test } from '@jest/globals';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { OUTPUT_WINDOW } from '@/lib/terminal/pty';

import { newPhoneForEachTest } from './support/phone';
import { holdings, isRunning } from './support/processes';
import { until } from './support/tab';

const phone = newPhoneForEachTest();

test.each([
  ['exit 7\r', 7],
  ['\x04', 0],
  ['nonsense; exit\r', 127],
  ['kill -9 $$\r', 137],
])('%j exits with %i', async (keys, code) => {
  const tab = await phone.open();
  tab.type(keys);
  expect(await tab.exited()).toBe(code);
});

test('all output arrives, in order and in batches, before the exit', async () => {
  const tab = await phone.open();
  tab.type('exec seq 50000\r');
  await tab.exited();
  const expected = Array.from({ length: 50_000 }, (_, index) => `${index + 1}\r\n`).join('');
  expect(tab.output.endsWith(expected)).toBe(true);
  expect(tab.chunks.length).toBeLessThan(25_000);
});

test('output waits for the screen, and so does the exit', async () => {
  const tab = await phone.open();
  const pid = Number(await tab.run('echo $$'));
  const before = tab.output.length;
  tab.acknowledges = false;
  tab.type('exec seq 1500\r');
  await until(() => !isRunning(pid) && tab.output.length - before >= OUTPUT_WINDOW);
  await sleep(200);
  expect(tab.output.length - before).toBe(OUTPUT_WINDOW);
  expect(tab.exitCode).toBeUndefined();

  tab.acknowledges = true;
  tab.pty.acknowledge(OUTPUT_WINDOW);
  expect(await tab.exited()).toBe(0);
  expect(tab.output).toMatch(/1499\r\n1500\r\n$/);
});

test('a background job that floods the terminal does not hold up the exit', async () => {
  const tab = await phone.open();
  tab.type('yes & sleep 1; disown; exit 3\r');
  expect(await tab.exited()).toBe(3);
});

test('a paste of 1 MB arrives whole', async () => {
  const tab = await phone.open();
  const text = 'sixteen bytes..\n'.repeat(65_536);
  tab.type('stty -echo; echo go; cat > pasted; exit\r');
  await tab.shows(/^go$/m);
  tab.type(`${text}\x04`);
  await tab.exited();
  expect(readFileSync(join(phone.home, 'pasted'), 'utf8') === text).toBe(true);
});

test('closing a tab hangs up its jobs, even with output unread', async () => {
  const tab = await phone.open();
  const background = Number(await tab.run('{ sleep 100 & } 2>/dev/null; echo $!'));
  tab.type("sh -c 'echo $$ > front; exec yes'\r");
  await tab.shows(/^(y\n){20}/);
  tab.acknowledges = false;
  const foreground = Number(readFileSync(join(phone.home, 'front'), 'utf8'));
  expect([background, foreground].map(isRunning)).toEqual([true, true]);

  tab.pty.kill('SIGHUP');
  expect(await tab.exited()).toBe(129);
  await until(() => !isRunning(background) && !isRunning(foreground));
});

test.each([
  ['in front', 'echo go; sleep 100\r'],
  ['behind', 'sleep 100 & echo go\r'],
  ['stopped', 'sleep 100 & kill -STOP $!; echo go\r'],
  ['in the shell itself', 'echo go; while :; do :; done\r'],
  ["in the shell's place", "exec sh -c 'echo go; read line'\r"],
])('a job %s is told from an idle shell', async (_, keys) => {
  const [busy, idle] = [await phone.open(), await phone.open()];
  busy.type(keys);
  await busy.shows(/^go$/m);
  await until(() => busy.pty.hasJobs() && !idle.pty.hasJobs());
  await sleep(200);
  expect(busy.pty.hasJobs()).toBe(true);
});

test('a shell that ignores the hang-up is killed', async () => {
  const tab = await phone.open();
  tab.type("trap '' HUP; exec sleep 100\r");
  await phone.untilCalled('nanosleep');
  tab.pty.kill('SIGHUP');
  expect(await tab.exited()).toBe(137);
});

test('16 shells run at once, and leave no descriptor, thread or zombie', async () => {
  const warmUp = await phone.open();
  warmUp.type('exit\r');
  await warmUp.exited();
  await until(() => holdings(phone.driver.pid).ptyThreads === 0);
  const before = holdings(phone.driver.pid);
  const service: boolean[] = [];
  phone.driver.events.on('running', (running) => service.push(running));

  const tabs = Array.from({ length: 16 }, () => phone.start());
  const terminals = await Promise.all(tabs.map((tab) => tab.run('tty')));
  expect(new Set(terminals).size).toBe(16);
  expect(holdings(phone.driver.pid)).toMatchObject({ children: 16, ptyThreads: 32 });
  expect(service).not.toContain(false);

  tabs.forEach((tab, index) => (index % 2 ? tab.pty.kill('SIGHUP') : tab.type(`exit ${index}\r`)));
  const codes = await Promise.all(tabs.map((tab) => tab.exited()));
  expect(codes).toEqual(tabs.map((_, index) => (index % 2 ? 129 : index)));
  await until(() => holdings(phone.driver.pid).ptyThreads === 0);
  expect(holdings(phone.driver.pid)).toEqual({ ...before, children: 0 });
  expect(service.at(-1)).toBe(false);
});

test("a shell inherits none of the app's descriptors or signal settings", async () => {
  await phone.open();
  const tab = await phone.open();
  expect(await tab.run('ls -l /proc/$$/fd/')).not.toMatch(/ptmx|eventfd|driver\.jar|replies|modules/);
  expect(await tab.run('yes | head -1; echo ${PIPESTATUS[0]}')).toBe('y\n141');
});

test('calls for a shell that has ended do nothing', async () => {
  const ended = await phone.open();
  ended.type('exit\r');
  await ended.exited();
  const next = await phone.open();
  ended.type('exit\r');
  ended.pty.resize(10, 10);
  ended.pty.kill('SIGKILL');
  expect(await next.run('stty size')).toBe('24 80');
});

test('a shell that cannot start throws the reason, and leaks nothing', () => {
  expect(() => phone.start('zsh')).toThrow(/^zsh is not installed$/);
  expect(() => phone.start('../bin/bash')).toThrow('is not installed');
  rmSync(join(phone.programs, 'libloader.so'));
  const before = holdings(phone.driver.pid);
  expect(() => phone.start()).toThrow(/^No such file or directory$/);
  expect(holdings(phone.driver.pid)).toEqual(before);
});
