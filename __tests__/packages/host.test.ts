// The package client against our real host, started by its own command, over TLS on loopback.
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import https from 'node:https';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import axios from 'axios';

import { unpack } from '@/lib/packages/archive';
import { download, fetchCatalogue, STALL_MS } from '@/lib/packages/client';
import { Unreachable } from '@/lib/packages/failure';
import { demoShelf, localHttp } from '@/lib/packages/local-adapter';

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'host-'));
const served = (name) => path.join(scratch, 'public', name);
const hash = (bytes) => createHash('sha256').update(bytes).digest('hex');
const sha256 = async (bytes) => hash(bytes);
const tool = randomBytes(400_000);
const relays = [];
let server, port, archive, entry;

function hostAt(hostPort, { stallMs = STALL_MS, trusted = true } = {}) {
  const httpsAgent = new https.Agent(
    trusted ? { ca: fs.readFileSync(path.join(scratch, 'build/host/tls/cert.pem')) } : {},
  );
  return {
    http: axios.create({ baseURL: `https://127.0.0.1:${hostPort}`, httpsAgent, proxy: false }),
    sha256,
    stallMs,
  };
}

/** A bad network between the client and the host. `relay` gets each piece that the host sends. */
async function behind(relay) {
  const listener = net.createServer((client) => {
    const upstream = net.connect(port, '127.0.0.1');
    let sent = 0;
    client.pipe(upstream);
    upstream.on('data', (piece) => relay({ piece, sent: (sent += piece.length), client }));
    for (const socket of [client, upstream]) socket.on('error', () => {});
    client.on('close', () => upstream.destroy());
  });
  relays.push(listener);
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return listener.address().port;
}

const MAIN = ['--require', require.resolve('tsx/cjs'), path.resolve('server/main.ts')];

beforeAll(async () => {
  for (const folder of ['public', 'tree/bin']) fs.mkdirSync(path.join(scratch, folder), { recursive: true });
  fs.writeFileSync(path.join(scratch, 'tree/bin/tool'), tool);
  archive = execFileSync('tar', ['-czC', path.join(scratch, 'tree'), 'bin']);
  entry = {
    id: 'tool',
    name: 'tool',
    version: '1',
    sizeBytes: archive.length,
    sha256: hash(archive),
    url: 'tool-1.tgz',
  };
  fs.writeFileSync(served('packages'), '[]');
  server = spawn(process.execPath, [...MAIN, '--folder', 'public', '--port', '0'], { cwd: scratch });
  const [line] = await once(server.stdout, 'data');
  port = Number(/https:\/\/127\.0\.0\.1:(\d+)/.exec(line)[1]);
});
beforeEach(() => {
  fs.writeFileSync(served('packages'), JSON.stringify([entry]));
  fs.writeFileSync(served(entry.url), archive);
});
afterEach(() => relays.splice(0).forEach((listener) => listener.close()));
afterAll(() => {
  server.kill();
  fs.rmSync(scratch, { recursive: true });
});

test.each([
  [() => ['--port', 'abc'], /^--port takes a number/],
  [() => ['--port', String(port)], /^listen EADDRINUSE/],
  [() => ['--cert', 'gone.pem', '--key', 'gone.pem'], /^ENOENT.*gone\.pem/],
  [() => ['--prot', '1'], /^Unknown option '--prot'/],
])('a host that cannot start says why in one line (%#)', (options, reason) => {
  const args = [...MAIN, '--folder', 'public', ...options()];
  const { status, stderr } = spawnSync(process.execPath, args, { cwd: scratch, encoding: 'utf8' });
  expect([status, stderr.trimEnd().split('\n')]).toEqual([1, [expect.stringMatching(reason)]]);
});

const fetchTool = (host, changes = {}) => download(host, { ...entry, ...changes }, () => {});

test('lists the catalogue, and downloads a package that unpacks to its files', async () => {
  expect(await fetchCatalogue(hostAt(port))).toEqual([entry]);
  const fractions = [];
  const bytes = await download(hostAt(port), entry, (fraction) => fractions.push(fraction));
  expect(fractions.length).toBeGreaterThan(0);
  expect(fractions.every((fraction) => fraction > 0 && fraction <= 1)).toBe(true);
  expect(await unpack(bytes, async () => {})).toEqual([
    { path: ['bin'], content: null },
    { path: ['bin', 'tool'], content: tool.toString('latin1') },
  ]);
});

test('the host serves nothing outside its folder, such as its key', async () => {
  for (const url of ['/%2e%2e/build/host/tls/key.pem', '/..%2fbuild%2fhost%2ftls%2fkey.pem', '/']) {
    expect((await hostAt(port).http.get(url, { validateStatus: null })).status).toBeGreaterThanOrEqual(400);
  }
});

describe('a download fails, with the reason, on', () => {
  test('corrupt bytes', async () => {
    fs.writeFileSync(served(entry.url), Buffer.from(archive).fill(0, 5000, 5010));
    await expect(fetchTool(hostAt(port))).rejects.toThrow('sha256 does not match');
  });

  test('a refusal', () =>
    expect(fetchTool(hostAt(port), { url: 'missing.tgz' })).rejects.toThrow('HTTP 404'));

  test('a stall', async () => {
    const relay = await behind(({ piece, sent, client }) => sent < 150_000 && client.write(piece));
    await expect(fetchTool(hostAt(relay, { stallMs: 1500 }))).rejects.toThrow('sent nothing for 1.5 s');
  });

  test('a cut connection', async () => {
    const relay = await behind(({ piece, sent, client }) =>
      sent < 150_000 ? client.write(piece) : client.end(),
    );
    await expect(fetchTool(hostAt(relay))).rejects.toThrow('connection was cut');
  });

  test('more bytes than the catalogue said', () =>
    expect(fetchTool(hostAt(port), { sizeBytes: 1000 })).rejects.toThrow('more than it said'));

  test('an address that is not HTTPS', async () => {
    await expect(fetchTool(hostAt(port), { url: `http://127.0.0.1:${port}/tool-1.tgz` })).rejects.toThrow(
      'not HTTPS',
    );
  });

  test('a size over 100 MB', () =>
    expect(fetchTool(hostAt(port), { sizeBytes: 100_000_001 })).rejects.toThrow('over 100 MB'));
});

test.each([
  ['not JSON', () => '<html>'],
  ['an id that is a path', () => JSON.stringify([{ ...entry, id: '../home' }])],
  ['a missing hash', () => JSON.stringify([{ ...entry, sha256: undefined }])],
  ['an id twice', () => JSON.stringify([entry, entry])],
])('a catalogue is refused for %s', async (_, text) => {
  fs.writeFileSync(served('packages'), text());
  await expect(fetchCatalogue(hostAt(port))).rejects.toThrow('malformed');
});

test('a host that is down, or that the device does not trust, is unreachable and no failure', async () => {
  const closed = await behind(() => {});
  await once(relays.pop().close(), 'close');
  await expect(fetchCatalogue(hostAt(closed))).rejects.toBeInstanceOf(Unreachable);
  await expect(fetchTool(hostAt(port, { trusted: false }))).rejects.toBeInstanceOf(Unreachable);
});

test('the local adapter goes through the same checks', async () => {
  const host = { http: localHttp(demoShelf(sha256)), sha256, stallMs: STALL_MS };
  const [zsh] = await fetchCatalogue(host);
  expect(await unpack(await download(host, zsh, () => {}), async () => {})).toEqual([
    { path: ['README'], content: expect.stringContaining('Demo bytes') },
  ]);
  const carried = {
    catalogue: async () => JSON.stringify([entry]),
    archive: async () => new Uint8Array(archive),
  };
  const android = { ...host, http: localHttp(carried) };
  expect(await fetchCatalogue(android)).toEqual([entry]);
  expect(hash(await fetchTool(android))).toBe(entry.sha256);
});
