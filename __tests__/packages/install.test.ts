import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { afterAll, expect, test } from '@jest/globals';
import fc from 'fast-check';

import { unpack } from '@/lib/packages/archive';
import { listPackages, shellsAmong } from '@/lib/packages/catalogue';
import { PackageFailure } from '@/lib/packages/failure';
import { findInstalled, install, uninstall } from '@/lib/packages/install';
import { seededRandom } from '@/lib/random';
import { packMember } from '@/lib/tar-format';

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'packages-'));
afterAll(() => fs.rmSync(scratch, { recursive: true }));

const pause = async () => {};
const archiveOf = (...members) =>
  gzipSync(
    Buffer.from(
      members
        .map((member) =>
          packMember({
            type: 'file',
            content: 'x',
            target: '',
            mode: 0,
            uid: 0,
            gid: 0,
            owner: '',
            group: '',
            mtime: 0,
            ...member,
          }),
        )
        .join(''),
      'latin1',
    ),
  );

/** A real folder. `before` runs ahead of each change, and may throw or never return. */
function diskAt(root, before = () => {}) {
  const at = (...parts) => path.join(root, ...parts);
  const step =
    (change) =>
    async (...args) => {
      await before(change.name);
      change(...args);
    };
  const changes = {
    write(parts, bytes) {
      fs.mkdirSync(bytes ? path.dirname(at(...parts)) : at(...parts), { recursive: true });
      if (bytes) fs.writeFileSync(at(...parts), bytes);
    },
    rename: (from, to) => fs.renameSync(at(from), at(to)),
    remove: (name) => fs.rmSync(at(name), { recursive: true, force: true }),
  };
  return {
    list: async () => fs.readdirSync(root),
    write: step(changes.write),
    rename: step(changes.rename),
    remove: step(changes.remove),
  };
}
const newRoot = () => fs.mkdtempSync(path.join(scratch, 'root-'));
const treeOf = (root) => fs.readdirSync(root, { recursive: true }).sort();

const FILES = [
  { path: ['bin', 'zsh'], content: 'a' },
  { path: ['share'], content: null },
  { path: ['README'], content: '' },
];
const WHOLE = ['zsh', 'zsh/README', 'zsh/bin', 'zsh/bin/zsh', 'zsh/share'];

test('a kill at any step of installing and then removing leaves all of the package or none', async () => {
  const seen = [];
  for (let killAt = 0; killAt < 8; killAt += 1) {
    const root = newRoot();
    let steps = 0;
    await new Promise((killed) => {
      const disk = diskAt(root, () => steps++ === killAt && new Promise(killed));
      void install(disk, 'zsh', FILES, pause).then(() => uninstall(disk, 'zsh'));
    });
    const installed = await findInstalled(diskAt(root));
    expect(treeOf(root)).toEqual(installed.length > 0 ? WHOLE : []);
    seen.push(installed.length);
  }
  expect(seen).toEqual([0, 0, 0, 0, 0, 1, 1, 0]);
});

test('a full disk leaves nothing behind, and says what to do', async () => {
  const root = newRoot();
  let writes = 0;
  const disk = diskAt(root, (change) => {
    if (change === 'write' && ++writes === 3) throw new Error('ENOSPC');
  });
  await expect(install(disk, 'zsh', FILES, pause)).rejects.toThrow('Free some storage');
  expect(treeOf(root)).toEqual([]);
});

test.each([
  { name: '../real-shell/home/.bashrc' },
  { name: 'bin/../../x' },
  { name: '/etc/passwd' },
  { name: '%2e%2e/x' },
  { name: '..\\x' },
  { name: `${'deep/'.repeat(30)}${'../'.repeat(31)}x` },
  { name: 'link', type: 'symlink', target: '..', content: '' },
  { name: 'link', type: 'hardlink', target: '../x', content: '' },
])('an archive with %j is refused', (member) =>
  expect(unpack(archiveOf({ name: 'fine' }, member), pause)).rejects.toThrow('outside its folder'),
);

test('an archive over 100 MB unpacked is refused', () =>
  expect(unpack(gzipSync(Buffer.alloc(101_000_000)), pause)).rejects.toThrow('over 100 MB'));

test('bytes that are no whole archive are refused', async () => {
  const whole = archiveOf({ name: 'bin/tool', content: 'abc'.repeat(900) });
  const broken = fc.oneof(
    fc.uint8Array(),
    fc.uint8Array().map((bytes) => gzipSync(bytes)),
    fc.nat(whole.length - 20).map((length) => whole.subarray(0, length)),
  );
  await fc.assert(
    fc.asyncProperty(broken, (bytes) => expect(unpack(bytes, pause)).rejects.toBeInstanceOf(PackageFailure)),
    { seed: 6 },
  );
});

test('the list names the packages before any contact, and keeps one that is installed but no longer offered', () => {
  expect(listPackages(null, []).map(({ id }) => id)).toEqual(['zsh', 'fish', 'jq']);
  expect(listPackages([{ id: 'jq' }], ['fish']).map(({ id }) => id)).toEqual(['jq', 'fish']);
  expect(shellsAmong(['jq', 'fish'])).toEqual(['fish']);
});

test('files come out whole wherever the pieces of the download end', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.nat(40_000), { minLength: 1, maxLength: 6 }), async (sizes) => {
      // Noise does not shrink, so that the archive has many pieces.
      const random = seededRandom(sizes.join());
      const noise = (length) => Buffer.from(Array.from({ length }, () => random() * 256)).toString('latin1');
      const members = sizes.map((size, at) => ({ name: `file-${at}`, content: noise(size) }));
      expect(await unpack(archiveOf(...members), pause)).toEqual(
        members.map(({ name, content }) => ({ path: [name], content })),
      );
    }),
    { seed: 1, numRuns: 25 },
  ));
