import { afterEach, expect, test } from '@jest/globals';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { newPhoneForEachTest } from './support/phone';
import { startSshServer } from './support/ssh-server';

const phone = newPhoneForEachTest();
let server: Awaited<ReturnType<typeof startSshServer>> | undefined;
afterEach(() => void server?.stop());

test('ssh logs in with a new key, remembers the host, and scp copies both ways', async () => {
  const tab = await phone.open();
  expect(await tab.run('ssh-keygen -t ed25519 -C me@phone')).toContain('.ssh/id_ed25519.pub');
  server = await startSshServer(phone.folder, join(phone.home, '.ssh/id_ed25519.pub'));

  tab.type(`ssh -p ${server.port} guest@localhost\r`);
  await tab.shows(/continue connecting\? \(y\/n\)$/);
  tab.type('y\r');
  await tab.shows(/^\$$/m);
  expect(await tab.run('echo $USER; stty size')).toBe('guest\n24 80');
  tab.type('exit\r');
  await tab.shows(/~ \$$/);

  const scp = `scp -q -P ${server.port}`;
  expect(await tab.run(`echo parcel > a; ${scp} a guest@localhost:b`)).toBe('');
  expect(readFileSync(join(server.home, 'b'), 'utf8')).toBe('parcel\n');
  expect(await tab.run(`${scp} guest@localhost:b c; cat c`)).toBe('parcel');
});

test('ssh-keygen keeps an existing key, and says what it cannot do', async () => {
  const tab = await phone.open();
  await tab.run('ssh-keygen -q -t ecdsa -N "" -f key');
  const publicKey = readFileSync(join(phone.home, 'key.pub'), 'utf8');
  expect(publicKey).toMatch(/^ecdsa-sha2-nistp256 \S+ learner@\S+\n$/);
  expect(await tab.run('ssh-keygen -f key')).toContain('already exists');
  expect(publicKey).toContain(await tab.run('ssh-keygen -y -f key'));
  expect(await tab.run('ssh-keygen -N secret')).toContain('cannot use a key with a passphrase');
});
