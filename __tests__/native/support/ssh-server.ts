import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';

import { APP_USER, runAsApp } from './app-user';
import { until } from './tab';

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** OpenSSH's server on loopback, for the user `guest`, whom nss_wrapper invents. */
export async function startSshServer(phone: string, authorizedKeys: string) {
  const home = join(phone, 'server');
  runAsApp('mkdir', [home], phone);
  const user = `guest:x:${APP_USER.uid}:${APP_USER.gid}::${home}:/bin/sh\n`;
  writeFileSync(join(home, 'passwd'), user);
  writeFileSync(join(home, 'group'), `guest:x:${APP_USER.gid}:\n`);
  const env = {
    LD_PRELOAD: 'libnss_wrapper.so',
    NSS_WRAPPER_PASSWD: `${home}/passwd`,
    NSS_WRAPPER_GROUP: `${home}/group`,
  };
  const withUser = Object.entries(env).map(([name, value]) => `${name}=${value}`);
  runAsApp('env', [...withUser, 'ssh-keygen', '-q', '-t', 'ed25519', '-N', '', '-f', 'host-key'], home);

  const port = await freePort();
  const settings = [
    `ListenAddress 127.0.0.1:${port}`,
    `HostKey ${home}/host-key`,
    `AuthorizedKeysFile ${authorizedKeys}`,
    'AuthenticationMethods publickey',
    `SetEnv ${withUser.join(' ')}`,
    'StrictModes no',
    'PidFile none',
  ];
  writeFileSync(join(home, 'config'), settings.join('\n'));
  const server = spawn(join(phone, 'sshd'), ['-De', '-f', join(home, 'config')], {
    ...APP_USER,
    env,
    cwd: home,
  });
  let log = '';
  server.stderr.on('data', (text) => (log += text));
  await until(
    () => log.includes('Server listening'),
    () => `sshd, which said: ${log}`,
  );
  return { port, home, stop: () => server.kill() };
}
