// A package is installed exactly when its folder exists, and a folder comes and goes by one rename. So a kill or
// a full disk at any point leaves the earlier state, and at worst a hidden folder that the next launch clears.
import { toByteArray } from '@/lib/sandbox/bytes';

import type { PackageFile } from './archive';
import { PackageFailure } from './failure';

/** The folder that holds one folder for each package. */
export type PackageDisk = {
  list: () => Promise<string[]>;
  /** Makes any folders on the way. Null bytes make a folder. */
  write: (path: string[], bytes: Uint8Array | null) => Promise<void>;
  rename: (from: string, to: string) => Promise<void>;
  /** Does nothing if there is no such folder. */
  remove: (name: string) => Promise<void>;
};

const hidden = (id: string) => `.${id}`;

/** Clears what an interrupted change left, so call it only while none is under way. */
export async function findInstalled(disk: PackageDisk): Promise<string[]> {
  const names = await disk.list();
  for (const name of names) if (name.startsWith('.')) await disk.remove(name);
  return names.filter((name) => !name.startsWith('.'));
}

export async function install(
  disk: PackageDisk,
  id: string,
  files: PackageFile[],
  pause: () => Promise<void>,
) {
  try {
    await disk.remove(hidden(id));
    for (const { path, content } of files) {
      await disk.write([hidden(id), ...path], content === null ? null : toByteArray(content));
      await pause();
    }
    await disk.rename(hidden(id), id);
  } catch {
    await disk.remove(hidden(id));
    throw new PackageFailure('It could not be written. Free some storage.');
  }
}

export async function uninstall(disk: PackageDisk, id: string) {
  await disk.remove(hidden(id));
  await disk.rename(id, hidden(id));
  await disk.remove(hidden(id));
}
