// Different ways to write the same operand or value.
import { byName, nameSet } from './habits';
import { modeKey } from './modes';
import { HOME } from './words';

/** To these, ./x and x differ: their operands are text, or a name that is not a path unless it starts with ./ */
const OPERANDS_ARE_TEXT = nameSet(`
  alias apk apt apt-get basename bash brew case command date dirname dnf docker echo eval export expr gem go
  locate logger man npm npx pacman pgrep pip pipx pkill pnpm podman printf read seq snap tr type wall whereis
  which yarn yes yum zypper`);

/** Their first operand is a pattern or a program, unless a flag gives it. */
export const PATTERN_COMES_FIRST = nameSet('grep zgrep rg sed awk jq yq fd rename perl');

const SIGNAL_NUMBERS: Record<string, string> = {
  1: 'HUP',
  2: 'INT',
  3: 'QUIT',
  9: 'KILL',
  10: 'USR1',
  12: 'USR2',
  15: 'TERM',
  18: 'CONT',
  19: 'STOP',
};
/** Longer ranges are compared as they are written. */
const MAX_LISTED_RANGE = 99;

export function signalKey(text: string): string {
  const name = text.toUpperCase().replace(/^-?(?:SIG)?/, '');
  return SIGNAL_NUMBERS[name] ?? name;
}

/** ./notes.txt is notes.txt, and docs/ is docs. A slash after a glob or a file's name does change the meaning. */
export function pathKey(key: string, slashMatters = false): string {
  if (key.includes(':')) return key;
  const path = key.replace(/^(?:\.\/+)+(?=[^-/]|-.)/, '');
  if (slashMatters && path !== './') return path;
  return path === `${HOME}/` ? HOME : path.replace(/((?:^|\/)(?:\.{1,2}|\.?[\w -]+(?:\.d)?))\/$/, '$1');
}

export const unitKey = (unit: string) => unit.replace(/\.service$/, '');

/** cut prints its fields in the file's order, so 3,1,2 is 1-3. */
export function fieldListKey(list: string): string {
  const fields = list.split(',').flatMap((item) => {
    const range = /^(\d*)-(\d+)$/.exec(item);
    if (!range || Number(range[2]) > MAX_LISTED_RANGE || Number(range[1]) > Number(range[2])) return [item];
    const first = Number(range[1] || 1);
    return Array.from({ length: Number(range[2]) - first + 1 }, (_, step) => String(first + step));
  });
  return [...new Set(fields)].sort().join(',');
}

const SECONDS_IN = { s: 1, m: 60, h: 3600, d: 86_400 };

/** 1m, 60s and 60 are one length of time. */
const durationKey = (key: string) =>
  key.replace(/^(\d*\.?\d+)([smhd]?)$/, (_, count: string, unit: keyof typeof SECONDS_IN | '') =>
    String(Number(count) * SECONDS_IN[unit || 's']),
  );

const DATE_SHORTHANDS = byName({ '%F': '%Y-%m-%d', '%T': '%H:%M:%S', '%R': '%H:%M', '%D': '%m/%d/%y' });

/** A remote path starts from the home directory, so host:, host:. and host:~/ are one place. */
function remoteKey(key: string, slashMatters: boolean): string {
  const [, host, path = ''] = /^([^/:]+:)(?![:]|\/\/)(.*)$/.exec(key) ?? [];
  if (!host) return pathKey(key, slashMatters);
  return host + pathKey(path.replace(slashMatters ? /^~\/(?=[^/])/ : /^[~.](?:\/+|$)/, ''), slashMatters);
}

/** Drops the spaces that awk and jq ignore, keeping those in strings and regular expressions. */
function programKey(program: string): string {
  return program
    .replace(
      /"(?:\\.|[^"\\])*"|\/(?:\\.|[^/\\])*\/|[ \t]*([{},;)]|[=!<>+]=|&&|\|\|?|[=<>*~])[ \t]*|(\()[ \t]*| +/g,
      (text, mark?: string, bracket?: string) => mark ?? bracket ?? (text.trim() || ' '),
    )
    .replace(/"(?:\\.|[^"\\])*"|\/(?:\\.|[^/\\])*\/|;(?=\})/g, (text) => (text === ';' ? '' : text))
    .trim();
}

/** Printing the whole line is what awk does after a test anyway. */
const awkKey = (program: string) =>
  programKey(program).replace(/^([^{"]+|[^{]+")\{print(?: \$0)?\}$/, (all, test: string) =>
    /BEGIN|END/.test(test) ? all : test,
  );

/** Any punctuation may stand in for the slashes of s/old/new/. */
export function sedScriptKey(script: string): string {
  const [, delimiter = '', body = ''] = /^s([/|#:,@!])(.*)$/.exec(script) ?? [];
  const parts = body.match(new RegExp(`(?:\\\\.|[^\\\\${delimiter}])*(?:[${delimiter}]|$)`, 'g')) ?? [];
  const [pattern, replacement, flags = ''] = parts;
  if (!delimiter || !replacement?.endsWith(delimiter) || !/^[gIip\d]*$/.test(flags) || body.includes('\\|'))
    return script;
  const plain = (part = '') => part.slice(0, -1).replace(/\\([/#:,@!])/g, '$1');
  return [
    's',
    plain(pattern),
    plain(replacement),
    flags.replace(/\d+|./g, '$& ').split(' ').sort().join(''),
  ].join('\n');
}

/** `position` counts operands from 0, with a pattern given by a flag as the first. */
export function operandKey(command: string, key: string, position: number, isLast: boolean): string {
  if (command === 'systemctl') return unitKey(key);
  if (command === 'scp' || command === 'rsync') return remoteKey(key, command === 'rsync' && !isLast);
  if (command === 'sleep' || command === 'timeout') return durationKey(key);
  if (command === 'date') return key.replace(/%./g, (code) => DATE_SHORTHANDS.get(code) ?? code);
  if (position === 0) {
    if (command === 'umask' && /^\d+$/.test(key)) return modeKey(key);
    if (command === 'chmod') return modeKey(key);
    if (command === 'ps' && /^[a-z]+$/i.test(key) && !/[opUtk]/.test(key)) return [...key].sort().join('');
    if (command === 'awk') return awkKey(key);
    if (command === 'jq') return programKey(key);
    if (command === 'sed') return sedScriptKey(key);
    if (PATTERN_COMES_FIRST.has(command)) return key;
  }
  // bash ./script and bash script run the same file, but later words are the script's own.
  if (OPERANDS_ARE_TEXT.has(command) && !(command === 'bash' && position === 0)) return key;
  return pathKey(key);
}
