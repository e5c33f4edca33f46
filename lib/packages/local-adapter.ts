// The stand-in for a host: an axios adapter that answers from the device itself.
import axios, { type AxiosInstance } from 'axios';
import { gzipSync } from 'fflate';

import { toByteArray } from '@/lib/sandbox/bytes';
import { archiveEnd, packMember } from '@/lib/tar-format';

import { type CatalogueEntry, KNOWN_PACKAGES } from './catalogue';
import type { PackageHost } from './client';

export type LocalShelf = { catalogue: () => Promise<unknown>; archive: (url: string) => Promise<Uint8Array> };

export const localHttp = (shelf: LocalShelf): AxiosInstance =>
  axios.create({
    // The name is reserved and never resolves, and the adapter opens no connection.
    baseURL: 'https://local.invalid/',
    async adapter(config) {
      const data = await (config.url === 'packages' ? shelf.catalogue() : shelf.archive(config.url!));
      return { data, status: 200, statusText: 'OK', headers: {}, config };
    },
  });

function demoArchive(id: string): Uint8Array<ArrayBuffer> {
  const content = `Demo bytes that stand in for ${id}. Nothing here can be run.\n`;
  const tar = packMember({
    name: 'README',
    type: 'file',
    content,
    target: '',
    mode: 0o644,
    uid: 0,
    gid: 0,
    owner: '',
    group: '',
    mtime: 0,
  });
  return new Uint8Array(gzipSync(toByteArray(tar + archiveEnd(tar.length)), { mtime: 0 }));
}

/** For a build that has no real shell to run a package in. */
export const demoShelf = (sha256: PackageHost['sha256']): LocalShelf => ({
  archive: async (url) => demoArchive(url),
  catalogue: () =>
    Promise.all(
      KNOWN_PACKAGES.map(async ({ id }): Promise<CatalogueEntry> => {
        const bytes = demoArchive(id);
        return {
          id,
          name: id,
          version: 'demo',
          sizeBytes: bytes.length,
          sha256: await sha256(bytes),
          url: id,
        };
      }),
    ),
});
