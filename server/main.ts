// `pnpm host`: the package file host. See docs/packages.md.
import fs from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { localCertificate } from './certificate';
import { createHost } from './host';

const BUILT = 'build/native/assets/packages';
const PUBLISHED = 'build/host/public';

function refuse(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Lays the built archives out as the folder that any static server can serve. */
function publishBuiltPackages(): string {
  if (!fs.existsSync(BUILT)) refuse('There are no packages to serve. Run: pnpm native:build');
  fs.cpSync(BUILT, PUBLISHED, { recursive: true });
  fs.renameSync(path.join(PUBLISHED, 'catalogue.json'), path.join(PUBLISHED, 'packages'));
  return PUBLISHED;
}

const { folder, address, port, cert, key } = parseArgs({
  options: {
    folder: { type: 'string' },
    address: { type: 'string', default: '127.0.0.1' },
    port: { type: 'string', default: '8443' },
    cert: { type: 'string' },
    key: { type: 'string' },
  },
}).values;
if (!cert !== !key) refuse('Give both --cert and --key, or neither.');

const served = folder ?? publishBuiltPackages();
if (!fs.existsSync(path.join(served, 'packages')))
  refuse(`${served} has no catalogue, a file named "packages".`);
const files = cert && key ? { cert, key } : localCertificate('build/host/tls');
const host = createHost(served, { cert: fs.readFileSync(files.cert), key: fs.readFileSync(files.key) });
host.on('error', (error) => refuse(`Cannot listen on ${address}:${port}: ${error.message}`));
host.listen(Number(port), address, () => {
  console.log(
    `Serving ${served} at https://${address}:${(host.address() as AddressInfo).port} with ${files.cert}`,
  );
});
