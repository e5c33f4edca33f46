import { categoryName } from '../categories';
import type { Command, Flag } from '../types';

export const LINE_KINDS = ['name', 'summary', 'subcommand', 'flag', 'example', 'keyword', 'prose'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

/** One statement of an entry. `code` is what would be typed, and `text` what it means. */
export type Line = { kind: LineKind; code: string; text: string };

type Entry = Pick<
  Command,
  'name' | 'aliases' | 'summary' | 'categoryId' | 'description' | 'flags' | 'subcommands' | 'tips'
> & {
  examples: { code: string; explain: string }[];
};

const flagLines = (flags: Flag[], prefix = ''): Line[] =>
  flags.map(({ flag, meaning }) => ({ kind: 'flag', code: prefix + flag, text: meaning }));

/** The name and the summary come first, and a row always shows them. */
export const SHOWN_LINES = 2;

const sentencesOf = (text: string): string[] => text.replace(/\. (?=[A-Z])/g, '.\n').split('\n');

/** The index refers to a line by its place in this list. Among equal matches, the earliest is shown. */
export const linesOf = (entry: Entry, keywords: string[]): Line[] => [
  { kind: 'name', code: '', text: entry.name },
  { kind: 'summary', code: '', text: entry.summary },
  ...entry.aliases.map((text): Line => ({ kind: 'name', code: '', text })),
  ...entry.subcommands.map(({ name, meaning }): Line => ({ kind: 'subcommand', code: name, text: meaning })),
  ...flagLines(entry.flags),
  ...entry.subcommands.flatMap(({ name, flags }) => flagLines(flags, `${name.split(',')[0]} `)),
  ...entry.examples.map(({ code, explain }): Line => ({ kind: 'example', code, text: explain })),
  ...keywords.map((text): Line => ({ kind: 'keyword', code: '', text })),
  ...[...sentencesOf(entry.description), ...entry.tips, `In ${categoryName(entry.categoryId)}`].map(
    (text): Line => ({ kind: 'prose', code: '', text }),
  ),
];

/** About two lines of a row on a small phone. */
const LONGEST_REASON = 90;

export const aliasReason = (alias: string): string => `Also called ${alias}`;

function fullReason({ kind, code, text }: Line): string {
  if (kind === 'name') return aliasReason(text);
  if (kind === 'keyword') return `Good for: ${text}`;
  return code ? `${code} · ${text}` : text;
}

export function reasonFrom(line: Line): string {
  const reason = fullReason(line).replace(/\s+/g, ' ');
  if (reason.length <= LONGEST_REASON) return reason;
  return `${reason.slice(0, LONGEST_REASON).replace(/ \S*$/, '')}…`;
}
