// `pnpm host`: the package file host. See docs/packages.md.
import { once } from 'node:events';
import fs from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { localCertificate } from './certificate';
import { createHost } from './host';

const BUILT = 'build/native/assets/packages';
const PUBLISHED = 'build/host/public';

/** Lays the built archives out as the folder that any static server can serve. */
function publishBuiltPackages(): string {
  if (!fs.existsSync(BUILT)) throw new Error('There are no packages to serve. Run: pnpm native:build');
  fs.cpSync(BUILT, PUBLISHED, { recursive: true });
  fs.renameSync(path.join(PUBLISHED, 'catalogue.json'), path.join(PUBLISHED, 'packages'));
  return PUBLISHED;
}

async function main() {
  const { folder, address, port, cert, key } = parseArgs({
    options: {
      folder: { type: 'string' },
      address: { type: 'string', default: '127.0.0.1' },
      port: { type: 'string', default: '8443' },
      cert: { type: 'string' },
      key: { type: 'string' },
    },
  }).values;
  if (!cert !== !key) throw new Error('Give both --cert and --key, or neither.');
  if (!/^\d+$/.test(port)) throw new Error(`--port takes a number, not "${port}".`);

  const served = folder ?? publishBuiltPackages();
  if (!fs.existsSync(path.join(served, 'packages')))
    throw new Error(`${served} has no catalogue, a file named "packages".`);
  const files = cert && key ? { cert, key } : localCertificate('build/host/tls');
  const host = createHost(served, { cert: fs.readFileSync(files.cert), key: fs.readFileSync(files.key) });
  await once(host.listen(Number(port), address), 'listening');
  const { port: chosen } = host.address() as AddressInfo;
  console.log(`Serving ${served} at https://${address}:${chosen} with ${files.cert}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
