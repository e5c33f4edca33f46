// Respells a line in the one form that its equals share, before it is reduced to facts.
import { commandOf, programName, readCall } from './arguments';
import { withEqualFlags } from './equal-flags';
import { flagName } from './flag-facts';
import { byName, nameSet } from './habits';
import { PATTERN_COMES_FIRST } from './operands';
import type { Argument, Call, Item, Lookup, Redirection, Word } from './types';
import { HOME, isLiteral, literalWord } from './words';

/** Other names for the very same behaviour. A dictionary alias is not enough: mkfs.ext3 is not mkfs.ext4. */
const SAME_AS = byName({
  '.': 'source',
  '[': 'test',
  batcat: 'bat',
  bunzip2: 'bzip2 -d',
  bzcat: 'bzip2 -dc',
  egrep: 'grep -E',
  fdfind: 'fd',
  fgrep: 'grep -F',
  gawk: 'awk',
  gunzip: 'gzip -d',
  mariadb: 'mysql',
  netcat: 'nc',
  pip3: 'pip',
  python3: 'python',
  readarray: 'mapfile',
  typeset: 'declare',
  unxz: 'xz -d',
  xzcat: 'xz -dc',
  zcat: 'gzip -dc',
});

/** These print the same for one named file as for that file on their input. */
const FILTERS = nameSet(
  'awk base64 cat column cut expand fmt fold grep head jq less more nl od rev sed shuf sort tac tail uniq xxd',
);
/** The flags with which a filter does care that it has a file. */
const NEEDS_FILE = byName({
  grep: ['-l', '-L', '-H', '-r', '-R'],
  sed: ['-i'],
  tail: ['-f', '-F', '-v'],
  head: ['-v'],
  shuf: ['-e'],
});
const DEFAULT_OPERAND = byName({ ls: '.', du: '.', tree: '.', ncdu: '.', cd: HOME });

const operand = (word: Word): Argument => ({ kind: 'operand', word });
const operandsOf = (call: Call) => call.args.flatMap((arg) => (arg.kind === 'operand' ? arg.word : []));
const flagsOf = (call: Call) => call.args.flatMap((arg) => (arg.kind === 'flag' ? flagName(arg) : []));
const inputFrom = (file: Word): Redirection => ({ text: file.text, operator: '<', target: file });

/** A pattern given by a flag leaves all the operands as files. */
export const patternOperands = (call: Call) =>
  PATTERN_COMES_FIRST.has(commandOf(call)) &&
  !flagsOf(call).some((name) => name === '-f' || (name === '-e' && commandOf(call) !== 'jq'))
    ? 1
    : 0;

function renamed(call: Call, lookup: Lookup): Call {
  const other = call.name && SAME_AS.get(programName(call.name));
  if (!call.name || !other) return call;
  const [name = '', ...flags] = other.split(' ');
  const words =
    call.name.key === '['
      ? call.words.filter((word, at) => word.key !== ']' || at < call.words.length - 1)
      : call.words;
  if (call.name.key === '[' && words.length === call.words.length) return call;
  const context = { lookup, readText: () => undefined };
  const same = readCall([{ ...call.name, key: name }, ...flags.map(literalWord), ...words], context);
  return { ...same, assignments: call.assignments, redirections: call.redirections };
}

/** grep -e x is grep x. */
function withPatternAsOperand(call: Call): Call {
  const givers = call.args.filter((arg) => arg.kind === 'flag' && /^-[ef]$/.test(flagName(arg)));
  const [giver] = givers;
  if (
    !/^(?:grep|sed)$/.test(commandOf(call)) ||
    givers.length > 1 ||
    giver?.kind !== 'flag' ||
    flagName(giver) !== '-e'
  )
    return call;
  return { ...call, args: [...giver.values.map(operand), ...call.args.filter((arg) => arg !== giver)] };
}

function withDefaultOperand(call: Call): Call {
  const command = commandOf(call);
  const searchesHere = command === 'grep' && flagsOf(call).some((name) => /^-r$/i.test(name));
  const key = searchesHere ? '.' : DEFAULT_OPERAND.get(command);
  if (!key || operandsOf(call).length !== patternOperands(call)) return call;
  return { ...call, args: [...call.args, operand({ ...literalWord(key), text: key === HOME ? '~' : key })] };
}

/** Operands that only say what the command would assume: seq 1 5 is seq 5, and ip route show is ip route. */
function withoutAssumedOperands(call: Call): Call {
  const command = commandOf(call);
  const words = operandsOf(call);
  const isAssumed = (word: Word) =>
    command === 'seq'
      ? word.key === '1' &&
        (words.length === 2
          ? word === words[0]
          : words.length === 3 && (word === words[1] || (word === words[0] && words[1]?.key === '1')))
      : command === 'ip' && word === words[0] && /^(?:sh|show|list|ls)$/.test(word.key);
  return { ...call, args: call.args.filter((arg) => arg.kind !== 'operand' || !isAssumed(arg.word)) };
}

/** ssh -l bob host is ssh bob@host. */
function withLoginInHost(call: Call): Call {
  const login = call.args.find((arg) => arg.kind === 'flag' && arg.spelling === '-l');
  const user = commandOf(call) === 'ssh' && login?.kind === 'flag' && login.values[0];
  if (!user || operandsOf(call).length !== 1) return call;
  const args = call.args
    .filter((arg) => arg !== login)
    .map((arg) =>
      arg.kind === 'operand'
        ? operand({ ...arg.word, key: `${user.key}@${arg.word.key}`, text: `${user.text}@${arg.word.text}` })
        : arg,
    );
  return { ...call, args };
}

/** A lone dash names the input, which is what these read anyway. */
function withoutDashForInput(call: Call): Call {
  const command = commandOf(call);
  const words = operandsOf(call);
  const readsInput = FILTERS.has(command) || /^(?:md5|sha\d+)sum$/.test(command);
  if (!readsInput || words.length !== patternOperands(call) + 1 || words[words.length - 1]?.key !== '-')
    return call;
  return {
    ...call,
    args: call.args.filter((arg) => arg.kind !== 'operand' || arg.word !== words[words.length - 1]),
  };
}

/** echo puts one space between its words. */
function withEchoJoined(call: Call): Call {
  const words = operandsOf(call);
  if (commandOf(call) !== 'echo' || words.length < 2) return call;
  const join = (field: 'text' | 'key') => words.map((word) => word[field]).join(' ');
  const word = {
    text: join('text'),
    key: join('key'),
    substitutions: words.flatMap((each) => each.substitutions),
  };
  return { ...call, args: [...call.args.filter(({ kind }) => kind !== 'operand'), operand(word)] };
}

const isReadable = (word: Word | undefined): word is Word =>
  word !== undefined && isLiteral(word) && word.key !== '-';

/** sort < file is sort file. */
function withInputAsOperand(call: Call): Call {
  const command = commandOf(call);
  const input = call.redirections.find(({ operator, descriptor }) => operator === '<' && !descriptor);
  const caresForFile = flagsOf(call).some((name) => NEEDS_FILE.get(command)?.includes(name));
  if (
    !FILTERS.has(command) ||
    !isReadable(input?.target) ||
    caresForFile ||
    operandsOf(call).length !== patternOperands(call)
  )
    return call;
  return {
    ...call,
    args: [...call.args, operand(input.target)],
    redirections: call.redirections.filter((each) => each !== input),
  };
}

export function rewriteCall(call: Call, lookup: Lookup): Call {
  const steps = [
    withEqualFlags,
    withLoginInHost,
    withPatternAsOperand,
    withDefaultOperand,
    withoutAssumedOperands,
    withEchoJoined,
    withoutDashForInput,
    withInputAsOperand,
  ];
  return steps.reduce((current, step) => step(current), renamed(call, lookup));
}

const isSyntax = (item: Item | undefined, text: string) => item?.kind === 'syntax' && item.text === text;

function soleFileOfCat(item: Item | undefined): Word | undefined {
  if (
    item?.kind !== 'call' ||
    commandOf(item) !== 'cat' ||
    item.args.length !== 1 ||
    item.redirections.length > 0
  )
    return undefined;
  return operandsOf(item).find(isReadable);
}

/** "a |& b" is "a 2>&1 | b", and "cat file | b" is "b < file" unless b is a builtin, which a pipe would put in a subshell. */
export function rewritePipes(items: Item[]): Item[] {
  const result: Item[] = [];
  for (const item of items) {
    const last = result[result.length - 1];
    const file =
      isSyntax(last, '|') &&
      !isSyntax(result[result.length - 3], '|') &&
      soleFileOfCat(result[result.length - 2]);
    if (isSyntax(item, '|&') && last?.kind === 'call') {
      const errors = { text: '2>&1', descriptor: '2', operator: '>&', target: literalWord('1') };
      result.splice(
        -1,
        1,
        { ...last, redirections: [...last.redirections, errors] },
        { kind: 'syntax', text: '|' },
      );
    } else if (
      file &&
      item.kind === 'call' &&
      !/^(?:read|mapfile|readarray|source|sudo)$/.test(commandOf(item))
    ) {
      result.splice(-2, 2, { ...item, redirections: [inputFrom(file), ...item.redirections] });
    } else result.push(item);
  }
  return result;
}
