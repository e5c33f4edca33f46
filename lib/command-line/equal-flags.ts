// Flags that say together what another says alone, and flags that only restate what the rest implies.
import { commandOf } from './arguments';
import { isSpelled } from './flag-facts';
import { flagTable } from './flags';
import { byName } from './habits';
import type { Argument, Call, FlagUse, Word } from './types';
import { literalWord } from './words';

/** A part written NAME=VALUE needs that value. Other parts must agree on theirs, which the whole then takes. */
const SHORTHANDS = byName<[parts: string, whole: string][]>({
  cat: [
    ['-v -E -T', '-A'],
    ['-v -E', '-e'],
  ],
  du: [['-d=0', '-s']],
  grep: [['-A -B', '-C']],
  ls: [
    ['--format=long', '-l'],
    ['--sort=size', '-S'],
    ['--sort=time', '-t'],
    ['--sort=extension', '-X'],
  ],
  rsync: [['--partial --progress', '-P']],
});
const SORT_ORDERS = /[fghnrMV]/g;
const CURL_SENDS = ['-d', '-F', '--json', '--data-binary', '--data-raw', '--data-urlencode'];

const findFlag = ({ args }: Call, spellings: string[]) =>
  args.filter((arg): arg is FlagUse => arg.kind === 'flag' && isSpelled(arg, spellings));

function replaced(call: Call, old: FlagUse[], added: [spelling: string, values: Word[]][]): Call {
  const table = flagTable(call.entry?.flags ?? []);
  const uses = added.map(([spelling, values]): Argument => ({
    kind: 'flag',
    word: literalWord(spelling),
    spelling,
    flag: table.get(spelling),
    values,
  }));
  const args = call.args.flatMap((arg) =>
    arg === old[0] ? uses : old.some((use) => use === arg) ? [] : arg,
  );
  return { ...call, args };
}

function withShorthand(call: Call, [parts, whole]: [string, string]): Call {
  const wanted = parts.split(' ').map((part) => part.split('='));
  const uses = wanted.flatMap(([spelling = '', value]) => {
    const found = findFlag(call, [spelling]);
    return found.length === 1 && (!value || found[0]?.values[0]?.key === value) ? found : [];
  });
  if (uses.length < wanted.length || new Set(uses.map(({ values }) => values[0]?.key)).size > 1) return call;
  return replaced(call, uses, [[whole, parts.includes('=') ? [] : (uses[0]?.values ?? [])]]);
}

/** sort -k2nr is sort -k2 -nr. A key with letters of its own ignores the general ones, so -k2n -r is neither. */
function withSortOrderApart(call: Call): Call {
  const keys = findFlag(call, ['-k']);
  const key = keys[0]?.values[0]?.key ?? '';
  const orders = key.match(SORT_ORDERS)?.map((letter) => `-${letter}`);
  const field = key.replace(SORT_ORDERS, '');
  const general = findFlag(call, ['-b', '-f', '-g', '-h', '-n', '-r', '-M', '-V']);
  if (keys.length > 1 || !orders || general.length > 0 || !/^[\d,.]+$/.test(field)) return call;
  return replaced(call, keys, [
    ['-k', [literalWord(field)]],
    ...orders.map((order): [string, Word[]] => [order, []]),
  ]);
}

/** curl posts when it has something to send, and otherwise gets. */
function withoutImpliedMethod(call: Call): Call {
  const methods = findFlag(call, ['-X']);
  const implied = findFlag(call, CURL_SENDS).length > 0 ? 'POST' : 'GET';
  const isPlain = methods.length === 1 && findFlag(call, ['-G', '-I', '-T']).length === 0;
  return isPlain && methods[0]?.values[0]?.key === implied ? replaced(call, methods, []) : call;
}

/** cp -t dir a b is cp a b dir. With one source the latter may be a renaming instead. */
function withTargetLast(call: Call): Call {
  const [target] = findFlag(call, ['-t']);
  const word = target?.values[0];
  if (!word || call.args.filter(({ kind }) => kind === 'operand').length < 2) return call;
  return { ...call, args: [...call.args.filter((arg) => arg !== target), { kind: 'operand', word }] };
}

export function withEqualFlags(call: Call): Call {
  const command = commandOf(call);
  if (command === 'sort') return withSortOrderApart(call);
  if (command === 'cp' || command === 'mv') return withTargetLast(call);
  if (command === 'curl') return withoutImpliedMethod(call);
  return (SHORTHANDS.get(command) ?? []).reduce(withShorthand, call);
}
