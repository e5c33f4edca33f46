import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

/** Makes a self-signed certificate for this machine in `folder`, once, and returns the two files. */
export function localCertificate(folder: string): { cert: string; key: string } {
  const files = { cert: path.join(folder, 'cert.pem'), key: path.join(folder, 'key.pem') };
  if (fs.existsSync(files.cert)) return files;
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  const request =
    'req -x509 -newkey rsa:2048 -nodes -days 825 -subj /CN=localhost -addext subjectAltName=DNS:localhost,IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', files.cert, '-keyout', files.key], {
    stdio: 'pipe',
  });
  return files;
}
