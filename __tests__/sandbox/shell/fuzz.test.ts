import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import { decode, encode } from '@/lib/sandbox/bytes';

import { inBash, inSandbox } from '../oracle';

import { FILES, TOPICS } from './cases';

const seed = Number(process.env.FUZZ_SEED ?? 1);
const oneOf = (words: string) => fc.constantFrom(...words.split(' '));
const joined = (piece: fc.Arbitrary<string>, maxLength: number, gap = '') =>
  fc.array(piece, { minLength: 1, maxLength }).map((pieces) => pieces.join(gap));
const filled = (parts: TemplateStringsArray, ...holes: fc.Arbitrary<string>[]) =>
  fc.tuple(...holes).map((values) => String.raw({ raw: parts }, ...values));

// `inSandbox` throws if a process ends in an error that is no part of its behaviour.
describe('no script makes the shell throw', () => {
  const survives = (script: string) => void inSandbox(script, FILES, { stepLimit: 3000, linger: 0 });
  const token = fc.oneof(
    oneOf(
      '; & | && || ( ) { } [[ ]] (( )) $( ${ $(( ` " \' \\ < > >> <& >& << <<< <( ;; ! = += [ ] * ? @ # % / : - ~ , .. $ \n',
    ),
    oneOf(
      'if then else fi for in do done while case esac select function time coproc x a 1 -1 0 -a -A -n -p -r -v é',
    ),
    oneOf(
      'echo printf read declare local unset set shift eval trap let test getopts mapfile wait kill exec cd return',
    ),
    fc.constant(' '),
  );

  test('tokens in any order', () => {
    fc.assert(fc.property(fc.oneof(joined(token, 14), joined(token, 10, ' ')), survives), {
      seed,
      numRuns: 1500,
    });
  });

  test('builtins with any options', () => {
    const name = oneOf(
      'bind complete compgen compopt history fc ulimit hash help suspend wait jobs printf bash',
    );
    const argument = oneOf(
      `-a -c -d -e -f -i -l -n -o -p -r -s -x -A -C -D -F -W -X -- -1 0 9 1-2 '' f a=b '!!' '$(' '"' '"\\C-":a' '"a":"a"' %a 1e9999 0x. nospace`,
    );
    fc.assert(fc.property(filled`history -s :; f() { :; }; ${name} ${joined(argument, 5, ' ')}`, survives), {
      seed,
      numRuns: 500,
    });
  });

  test('working scripts with a piece cut out or put in', () => {
    const scripts = fc.constantFrom(...TOPICS.flatMap((topic) => topic.scripts));
    const damage = fc.array(fc.tuple(fc.nat(), fc.nat(4), token), { minLength: 1, maxLength: 3 });
    fc.assert(
      fc.property(scripts, damage, (script, edits) =>
        survives(
          edits.reduce((text, [place, cut, added]) => {
            const at = place % (text.length + 1);
            return text.slice(0, at) + added + text.slice(at + cut);
          }, script),
        ),
      ),
      { seed, numRuns: 1500 },
    );
  });
});

describe('random input gives what real bash gives', () => {
  function compare(line: fc.Arbitrary<string>, prelude = '') {
    const lines = fc.sample(line, { seed, numRuns: 600 });
    const script = `exec 2>/dev/null; ${prelude}\n${lines.map((each) => `${each}\necho`).join('\n')}`;
    const results = (stdout: string) =>
      stdout.split('\n').map((result, index) => `${lines[index]}  =>  ${result}`);
    expect(results(inSandbox(script).stdout)).toEqual(results(inBash([script])[0].stdout));
  }

  test('arithmetic', () => {
    const { expression } = fc.letrec<{ expression: string }>((tie) => ({
      expression: fc.oneof(
        { maxDepth: 4 },
        oneOf(
          '0 1 2 3 7 63 255 x y x++ --y a[1] $x 4294967296 9007199254740991 9223372036854775807 0x7f 010',
        ),
        filled`${tie('expression')} ${oneOf('+ - * / % << >> & | ^ < >= == != && || ,')} ${tie('expression')}`,
        filled`${oneOf('- ! ~')} (${tie('expression')})`,
        filled`(${tie('expression')}) ** ${oneOf('0 2 5 40')}`,
        filled`(${tie('expression')} ? ${tie('expression')} : ${tie('expression')})`,
        filled`(${oneOf('x y a[1]')} ${oneOf('= += -= *= ^= <<=')} ${tie('expression')})`,
      ),
    }));
    compare(filled`x=5 y=-3 a[1]=9; printf %s $((${expression})) :$x:$y`);
  });

  test('patterns', () => {
    const pattern = joined(oneOf('a b . é * ? [ab] [!a] \\* "?" @(a|bb) +(a) ?(b)a !(a*)b'), 4);
    const text = joined(oneOf('a b . é *'), 6);
    compare(
      filled`x='${text}' g='${pattern}'; [[ $x == $g ]]; printf '<%s>' $? "\${x${oneOf('# ## % %%')}${pattern}}"`,
      'shopt -s extglob',
    );
    compare(
      filled`x='${text}'; printf %s "\${x${oneOf('/ // /# /%')}${joined(oneOf('a b é * ? [ab] +(a)'), 3)}/<&>}"`,
      'shopt -s extglob',
    );
  });

  test('word splitting and read', () => {
    const text = joined(fc.constantFrom('a', ' ', ' ', ':', ':', '\t', ','), 6);
    const separators = fc.constantFrom(' \t', ':', ' :', ':,', '', ': \t');
    const word = joined(oneOf('$x "$x" $y b "" ${u-$x} "${a[@]}" ${x:+"$y"}'), 3);
    compare(filled`IFS='${separators}' x='${text}' y='${text}'; a=("$y" c); printf '<%s>' ${word}`);
    compare(
      filled`IFS='${separators}' read ${fc.constantFrom('x', 'x y', 'x y z')} <<< '${text}'; printf '<%s>' "$x" "$y" "$z"`,
    );
  });

  test('braces', () => {
    compare(filled`printf '<%s>' ${joined(oneOf('{ { } } , , a b {a,b} {1..2} \\, ""'), 8)}`);
  });

  test('set -e', () => {
    const { statement } = fc.letrec<{ statement: string; command: string }>((tie) => ({
      command: fc.oneof(
        { maxDepth: 4 },
        fc.constantFrom('true', 'false', 'printf $?', '((0))', 'x=$(false)', ': < nothing'),
        filled`{ ${tie('statement')}; printf a; }`,
        filled`( ${tie('statement')}; printf b )`,
        filled`if ${tie('statement')}; then ${tie('statement')}; fi`,
        filled`{ f() { ${tie('statement')}; }; f; }`,
      ),
      statement: fc.oneof(
        tie('command'),
        filled`! ${tie('command')}`,
        filled`${tie('command')} ${oneOf('&& ||')} ${tie('command')}`,
      ),
    }));
    compare(filled`(set -e; ${statement}; printf end); printf $?`);
  });

  test('long doubles', () => {
    const digits = fc.bigInt(0n, 10n ** 22n).map(String);
    const number = filled`${digits}.${digits}e${fc.integer({ min: -60, max: 40 }).map(String)}`;
    compare(filled`printf %${fc.constantFrom('', '.0', '.3', '.25')}${oneOf('a e f g')} ${number}`);
  });

  test('printf', () => {
    const flags = fc.subarray(['-', '+', '0', '#', ' ']).map((chosen) => chosen.join(''));
    const directive = filled`%${flags}${fc.constantFrom('', '3', '12')}${fc.constantFrom('', '.', '.1', '.2', '.5')}`;
    compare(
      filled`printf '${directive}${oneOf('d x o u s')}|' ${oneOf('0 1 -7 255 4294967296 -9223372036854775808')}`,
    );
    compare(filled`printf '${directive}${oneOf('f e g')}|' ${oneOf('0 -1.5 0.125 1e-5 123456.789 2.5 100')}`);
    compare(filled`printf %.2f ${fc.nat(999).map(String)}.${fc.integer({ min: 10, max: 99 }).map(String)}5`);
  });
});

test('any bytes survive decoding and encoding', () => {
  const bytes = fc.uint8Array().map((array) => Buffer.from(array).toString('latin1'));
  fc.assert(
    fc.property(bytes, (text) => encode(decode(text)) === text),
    { seed },
  );
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      (text) => encode(text) === Buffer.from(text).toString('latin1'),
    ),
    { seed },
  );
});
