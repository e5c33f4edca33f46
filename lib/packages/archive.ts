import { Gunzip } from 'fflate';

import { decode, fromByteArray } from '@/lib/sandbox/bytes';
import { firstFrom } from '@/lib/sorted';
import { type ArchiveBytes, unpackMembers } from '@/lib/tar-format';

import { MOST_PACKAGE_BYTES } from './catalogue';
import { PackageFailure } from './failure';

/** Deflate can expand a thousandfold, so this is also how far past the limit unpacking can get. */
const PIECE_BYTES = 8192;

/** `content` is a byte string, and null for a folder. */
export type PackageFile = { path: string[]; content: string | null };

const damaged = () => new PackageFailure('Its archive is damaged.');

async function gunzip(archive: Uint8Array, pause: () => Promise<void>): Promise<ArchiveBytes> {
  const pieces: string[] = [];
  const ends: number[] = [];
  let size = 0;
  const stream = new Gunzip((piece) => {
    ends.push((size += piece.length));
    pieces.push(fromByteArray(piece));
  });
  for (let at = 0; at < archive.length; at += PIECE_BYTES) {
    try {
      stream.push(archive.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= archive.length);
    } catch {
      throw damaged();
    }
    if (size > MOST_PACKAGE_BYTES) throw new PackageFailure('It is over 100 MB when unpacked.');
    await pause();
  }
  // Joining all the pieces at once would hold up the screen, and double the memory.
  function slice(from: number, to: number): string {
    const first = firstFrom(ends, from + 1);
    const start = ends[first - 1] ?? 0;
    return pieces
      .slice(first, firstFrom(ends, to) + 1)
      .join('')
      .slice(from - start, to - start);
  }
  return { length: size, slice };
}

/** Checks the whole archive before anything is written. `pause` lets the screen draw between pieces. */
export async function unpack(archive: Uint8Array, pause: () => Promise<void>): Promise<PackageFile[]> {
  const files: PackageFile[] = [];
  for (const member of unpackMembers(await gunzip(archive, pause))) {
    if (typeof member === 'string') throw damaged();
    const { name, type, content } = member;
    const path = decode(name)
      .split('/')
      .filter((part) => part !== '' && part !== '.');
    // A link could lead a later entry outside. Paths become URLs on a phone, where %2e is a dot and \ a slash.
    const escapes = name.startsWith('/') || path.includes('..') || /[\\%\x00-\x1f]/.test(name);
    if (escapes || (type !== 'file' && type !== 'directory')) {
      throw new PackageFailure('Its archive has an entry that could land outside its folder.');
    }
    if (path.length > 0) files.push({ path, content: type === 'file' ? content : null });
    await pause();
  }
  if (files.length === 0) throw damaged();
  return files;
}
