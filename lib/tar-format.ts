// GNU's tar format, over byte strings. nanotar would not do: it has no links, and it rewrites a name that
// climbs out of the archive where a package must be refused.

export const BLOCK = 512;
const RECORD = 20 * BLOCK;
const NAME_BYTES = 100;
const CHECKSUM_AT = 148;
const TYPE_FLAGS = { file: '0', hardlink: '1', symlink: '2', directory: '5', fifo: '6' } as const;

export type Member = {
  /** A directory's name ends with a slash. */
  name: string;
  type: keyof typeof TYPE_FLAGS;
  mode: number;
  uid: number;
  gid: number;
  owner: string;
  group: string;
  mtime: number;
  content: string;
  target: string;
};

const field = (text: string, width: number) => text.slice(0, width).padEnd(width, '\0');
const octal = (value: number, width: number) =>
  `${Math.max(0, value)
    .toString(8)
    .padStart(width - 1, '0')}\0`;
const roundUp = (size: number, unit: number) => Math.ceil(size / unit) * unit;

function checksum(header: string): number {
  let sum = 0;
  for (let at = 0; at < BLOCK; at++)
    sum += at >= CHECKSUM_AT && at < CHECKSUM_AT + 8 ? 32 : header.charCodeAt(at);
  return sum;
}

function packEntry(member: Member, flag: string): string {
  const { name, mode, uid, gid, mtime, content, target, owner, group } = member;
  const start = field(name, NAME_BYTES) + octal(mode, 8) + octal(uid, 8) + octal(gid, 8);
  const front = start + octal(content.length, 12) + octal(Math.floor(mtime / 1000), 12);
  const back = `${flag}${field(target, NAME_BYTES)}ustar  \0${field(owner, 32)}${field(group, 32)}`;
  const header = (sum: number) => field(`${front}${octal(sum, 7)} ${back}`, BLOCK);
  return header(checksum(header(0))) + field(content, roundUp(content.length, BLOCK));
}

export function packMember(member: Member): string {
  const long = (text: string, flag: string) =>
    text.length > NAME_BYTES
      ? packEntry({ ...member, name: '././@LongLink', target: '', content: `${text}\0` }, flag)
      : '';
  return long(member.target, 'K') + long(member.name, 'L') + packEntry(member, TYPE_FLAGS[member.type]);
}

/** The zeros that end an archive whose members took `length` bytes. */
export const archiveEnd = (length: number): string =>
  '\0'.repeat(roundUp(length + 2 * BLOCK, RECORD) - length);

export const isTarHeader = (bytes: string): boolean =>
  bytes.length >= BLOCK && parseInt(bytes.slice(CHECKSUM_AT, CHECKSUM_AT + 8), 8) === checksum(bytes);

const untilNul = (text: string) => text.split('\0', 1)[0] ?? '';

/** A byte string, or anything that can be cut like one. */
export type ArchiveBytes = { length: number; slice(from: number, to: number): string };

/** Gives each member in turn, and 'foreign' or 'truncated' where the archive stops making sense. */
export function* unpackMembers(archive: ArchiveBytes): Generator<Member | 'foreign' | 'truncated'> {
  let longName: string | undefined;
  let longTarget: string | undefined;
  for (let at = 0; at < archive.length;) {
    const header = archive.slice(at, at + BLOCK);
    if (header === field('', BLOCK)) return;
    if (!isTarHeader(header)) return yield at === 0 ? 'foreign' : 'truncated';
    const text = (start: number, width: number) => untilNul(header.slice(start, start + width));
    const number = (start: number, width: number) => Math.max(0, parseInt(text(start, width), 8) || 0);
    const [size, flag] = [number(124, 12), header.charAt(156)];
    const content = archive.slice(at + BLOCK, at + BLOCK + size);
    if (content.length < size) return yield 'truncated';
    at += BLOCK + roundUp(size, BLOCK);
    if (flag === 'L') longName = untilNul(content);
    else if (flag === 'K') longTarget = untilNul(content);
    else {
      const type =
        (['hardlink', 'symlink', 'directory', 'fifo'] as const).find((each) => TYPE_FLAGS[each] === flag) ??
        'file';
      yield {
        name: longName ?? text(0, NAME_BYTES),
        type,
        mode: number(100, 8) & 0o7777,
        uid: number(108, 8),
        gid: number(116, 8),
        owner: text(265, 32),
        group: text(297, 32),
        mtime: number(136, 12) * 1000,
        content,
        target: longTarget ?? text(157, NAME_BYTES),
      };
      longName = longTarget = undefined;
    }
  }
}
