// A browser can run nothing from a package, so only the folders' names are kept.
import type { PackageDisk } from '@/lib/packages/install';

const KEY = 'package-folders';

const list = async () => localStorage.getItem(KEY)?.split('/').filter(Boolean) ?? [];
const change = async (edit: (names: string[]) => string[]) =>
  localStorage.setItem(KEY, [...new Set(edit(await list()))].join('/'));

export const packageDisk: PackageDisk = {
  list,
  write: (path) => change((names) => [...names, path[0]!]),
  rename: (from, to) => change((names) => names.map((name) => (name === from ? to : name))),
  remove: (gone) => change((names) => names.filter((name) => name !== gone)),
};
