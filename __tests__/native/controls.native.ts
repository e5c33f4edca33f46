import { expect, test } from '@jest/globals';

import { newPhoneForEachTest } from './support/phone';
import type { Tab } from './support/tab';

const phone = newPhoneForEachTest();
const [CTRL_C, CTRL_D, CTRL_Z, UP] = ['\x03', '\x04', '\x1a', '\x1b[A'];

async function startSleep(tab: Tab) {
  tab.type('sleep 100\r');
  await phone.untilCalled('nanosleep');
}

async function lastStatus(tab: Tab) {
  await tab.ready();
  tab.type('echo "status $?."\r');
  await tab.shows(/status \d+\.\n.*\$$/);
  return Number(/status (\d+)\.\n.*$/.exec(tab.text)[1]);
}

test('Ctrl+C ends sleep 100 with 130', async () => {
  const tab = await phone.open();
  await startSleep(tab);
  tab.type(CTRL_C);
  expect(await lastStatus(tab)).toBe(130);
});

test('Ctrl+C ends a flood of output', async () => {
  const tab = await phone.open();
  tab.type('yes\r');
  await tab.shows(/^(y\n){20}/);
  tab.type(CTRL_C);
  expect(await lastStatus(tab)).toBe(130);
});

test('Ctrl+Z stops a job with 148, and fg resumes it where it stopped', async () => {
  const tab = await phone.open();
  tab.type('cat -n\rone\n');
  await tab.shows(/1\s+one/);
  tab.type(CTRL_Z);
  await tab.shows(/\[1\]\+ +Stopped +cat -n/);
  expect(await lastStatus(tab)).toBe(148);
  tab.type('fg\r');
  await tab.shows(/fg\ncat -n$/);
  tab.type(`two\r${CTRL_D}`);
  await tab.shows(/2\s+two/);
  expect(await tab.run('jobs')).toBe('');
});

test('Up recalls a command, also after Android killed the shell', async () => {
  const first = await phone.open();
  first.type('echo $((6 * 7))\r');
  await first.shows(/^42\n~ \$$/m);
  first.pty.kill('SIGKILL');
  expect(await first.exited()).toBe(137);

  const second = await phone.open();
  second.type(`${UP}\r`);
  await second.shows(/^42$/m);
});

test('Tab completes commands and paths', async () => {
  const tab = await phone.open();
  await tab.run('echo found > "long name.txt"');
  tab.type('sha256s\t');
  await tab.shows(/\$ sha256sum$/);
  tab.type('\x15cat lo\t\r');
  await tab.shows(/cat long\\ name.txt\nfound/);
});

test('a resize reaches the running job', async () => {
  const tab = await phone.open();
  expect(await tab.run('stty size')).toBe('24 80');
  tab.type(`bash -c 'trap "stty size; exit" WINCH; echo waiting; while :; do sleep 0.1; done'\r`);
  await tab.shows(/^waiting$/m);
  tab.pty.resize(100, 40);
  await tab.shows(/^40 100$/m);
});

test('less and vi take the screen and give it back', async () => {
  const tab = await phone.open();
  tab.type('seq 100 | less\r');
  await tab.shows(/^1\n2\n/);
  tab.type('q');
  await tab.ready();
  tab.type('vi note\r');
  await tab.shows(/- note 1\/1/);
  tab.type('ihello\x1b');
  await tab.shows(/- note \[Modified\]/);
  tab.type(':wq\r');
  await tab.shows(/\$$/);
  expect(await tab.run('cat note')).toBe('hello');
});

test('wide characters pass both ways, and Backspace erases a whole one', async () => {
  const tab = await phone.open();
  expect(await tab.run('touch 日本語é; ls; x=é; echo ${#x}')).toMatch(/日本語é.*\n1/);
  tab.type('echo go; wc -c\r');
  await tab.shows(/^go$/m);
  tab.type(`aé\x7f\r${CTRL_D}`);
  await tab.shows(/^2$/m);
});
