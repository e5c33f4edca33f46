import { Directory, File, Paths } from 'expo-file-system';

import type { PackageDisk } from '@/lib/packages/install';

// The real shell makes a command of each file in a package's bin/.
const folder = (...path: string[]) => new Directory(Paths.document, 'packages', ...path);

export const packageDisk: PackageDisk = {
  list: async () => (folder().exists ? folder().list() : []).map((entry) => entry.name),
  async write(path, bytes) {
    folder(...(bytes ? path.slice(0, -1) : path)).create({ intermediates: true, idempotent: true });
    if (bytes) new File(folder(), ...path).write(bytes);
  },
  rename: async (from, to) => folder(from).rename(to),
  async remove(name) {
    if (folder(name).exists) folder(name).delete();
  },
};
