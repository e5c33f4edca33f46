// A command's flags, each under one name, in an order that keeps only what matters.
import { type Fact, sortedBy } from './facts';
import { spellingsOf } from './flags';
import { byName, IGNORES_REPEATS, SENDS_SIGNALS } from './habits';
import { modeKey } from './modes';
import { fieldListKey, pathKey, sedScriptKey, signalKey, unitKey } from './operands';
import type { FlagUse, Word } from './types';

/** Flags that override or build on each other, so their order among themselves counts. */
const ORDERED_GROUPS = byName({
  cp: ['-i -n', '-a -d -L -P -H'],
  mv: ['-f -i -n'],
  rm: ['-f -i -I'],
  ln: ['-f -i'],
  ls: ['-t -S -X -U -v --sort', '-a -A', '-c -u', '-l -C -m -x'],
  df: ['-h -H -k -m -B'],
  du: ['-h -b -k -m -B'],
  head: ['-n -c', '-q -v'],
  tail: ['-n -c', '-q -v'],
  sed: ['-e -f'],
  grep: ['--include --exclude', '-h -H', '-l -L'],
  rsync: ['--include --exclude --include-from --exclude-from -f --filter'],
  gcc: ['-I', '-D -U'],
});

/** Flags that act on the operands after them, so they may not move past one. */
const ANCHORED = byName({
  gcc: /^-l/,
  'g++': /^-l/,
  clang: /^-l/,
  ld: /^-l/,
  zip: /^-[xi]$/,
  ffmpeg: /^(?!-[yn]$|-hide_banner|-v$|-loglevel)/,
});

/** Saying these changes nothing, when they are the only one of their kind. */
const DEFAULTS = [
  'head -n\n10',
  'tail -n\n10',
  'kill signal\nTERM',
  'pkill signal\nTERM',
  'killall signal\nTERM',
  'nice -n\n10',
  'watch -n\n2',
];

/** Their value is a comma-separated list in any order. */
const SETS = new Set(['useradd -G', 'usermod -G', 'nmap -p', 'mount -o']);

/** Given several times, each adds to the others, unless two set the same name. */
const ACCUMULATING = new Set([
  'curl -H',
  'docker -e',
  'docker -p',
  'docker -v',
  'ssh -o',
  'ssh -L',
  'ssh -R',
]);

const PATH_PLACEHOLDER = /^(?:\w*FILE|\w*DIR(?:ECTORY)?|FOLDER|ARCHIVE)$/;

export type PlacedFlag = { use: FlagUse; operandsBefore: number };

export const flagName = ({ flag, spelling }: FlagUse) =>
  flag ? (spellingsOf(flag.flag)[0] ?? spelling) : spelling;

export const isSpelled = (use: FlagUse, spellings: string[]) =>
  spellingsOf(use.flag?.flag ?? use.spelling).some((each) => spellings.includes(each));

function signalOf(command: string, use: FlagUse, keys: string[]): string | undefined {
  if (!SENDS_SIGNALS.has(command)) return undefined;
  const naming = { kill: ['-s', '-n'], killall: ['-s', '--signal'] }[command] ?? ['--signal'];
  if (isSpelled(use, naming)) return signalKey(keys[0] ?? '');
  // Only bash's own kill takes a signal's name in lower case.
  const bare = command === 'kill' ? /^-(?:\d+|[a-z]{3}\w*)$/i : /^-(?:\d+|[A-Z]{3}\w*)$/;
  return bare.test(use.spelling) ? signalKey(use.spelling) : undefined;
}

function valueKey(command: string, use: FlagUse, key: string): string {
  if (command === 'cut' && isSpelled(use, ['-f', '-c', '-b'])) return fieldListKey(key);
  if ((command === 'mkdir' || command === 'install') && isSpelled(use, ['-m'])) return modeKey(key);
  if (command === 'tail' && isSpelled(use, ['-n', '-c'])) return key.replace(/^-/, '');
  if (command === 'nice') return key.replace(/^\+/, '');
  if (SETS.has(`${command} ${flagName(use)}`)) return key.split(',').sort().join();
  if (command === 'sed' && isSpelled(use, ['-e'])) return sedScriptKey(key);
  if (command === 'journalctl' && isSpelled(use, ['-u'])) return unitKey(key);
  if (command === 'awk' && isSpelled(use, ['-F']) && key === '\t') return '\\t';
  return PATH_PLACEHOLDER.test(use.flag?.value ?? '') ? pathKey(key) : key;
}

function flagText({ word, spelling, values }: FlagUse): string {
  const isWholeWord = word.key === spelling + (values[0]?.key ?? '');
  const hasEquals = word.key.startsWith(`${spelling}=`);
  return values.length === 1 && (isWholeWord || hasEquals)
    ? word.text
    : [spelling, ...values.map(({ text }) => text)].join(' ');
}

export function flagFacts(command: string, flags: PlacedFlag[], keyOf: (word: Word) => string): Fact[] {
  const has = (spelling: string) => flags.some(({ use }) => isSpelled(use, [spelling]));
  // When tar packs, -C and --exclude apply only to the names after them.
  const anchored =
    command === 'tar' && !has('-x') && !has('-t') ? /^(?:-C|--exclude)$/ : ANCHORED.get(command);
  let inputsBefore = 0;

  const ranked = flags.map(({ use, operandsBefore }) => {
    const keys = use.values.map((value) => valueKey(command, use, keyOf(value)));
    const signal = signalOf(command, use, keys);
    const name = signal ? 'signal' : flagName(use);
    const place = anchored?.test(name) ? `@${operandsBefore + inputsBefore}` : '';
    if (command === 'ffmpeg' && name === '-i') inputsBefore += 1;
    const key = [name + place, ...(signal ? [signal] : keys)].join('\n');
    const group = ORDERED_GROUPS.get(command)?.find((spellings) => isSpelled(use, spellings.split(' ')));
    const isUnordered = !group && (command === 'grep' || /^--exclude/.test(name));
    return {
      fact: { role: 'flag' as const, name, key, text: flagText(use) },
      rank: isUnordered
        ? key
        : (group ?? (ACCUMULATING.has(`${command} ${name}`) ? key.replace(/[:=].*/, '') : name)),
    };
  });

  // Of two counts, head and tail obey the last.
  const isOverridden = (at: number) =>
    /^(?:head|tail)$/.test(command) && ranked[at]?.fact.name === '-n' && ranked[at + 1]?.fact.name === '-n';
  const needed = ranked
    .filter((_, at) => !isOverridden(at))
    .filter(
      ({ fact, rank }) =>
        !DEFAULTS.includes(`${command} ${fact.key}`) ||
        ranked.some((other) => other.fact !== fact && other.rank === rank),
    );
  const facts = sortedBy(needed, ({ rank }) => rank).map(({ fact }) => fact);
  return facts.filter(({ key }, at) => !IGNORES_REPEATS.has(command) || key !== facts[at - 1]?.key);
}
