import { spawnSync } from 'node:child_process';

import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import { decode, encode } from '@/lib/sandbox/bytes';
import { compileRegex, RegexError } from '@/lib/sandbox/regex';

const { pattern } = fc.letrec((tie) => ({
  atom: fc.oneof(
    { depthSize: 'small', maxDepth: 3 },
    fc.constantFrom('a', 'b', 'c', 'é', ' ', '.', '[ab]', '[^a]', '\\w'),
    fc.constantFrom('a', 'b', '.'),
    tie('pattern').map((inner) => `(${inner})`),
  ),
  piece: fc
    .tuple(tie('atom'), fc.constantFrom('', '', '', '*', '+', '?', '{2}', '{1,2}'))
    .map((parts) => parts.join('')),
  branch: fc.array(tie('piece'), { minLength: 1, maxLength: 3 }).map((pieces) => pieces.join('')),
  pattern: fc.array(tie('branch'), { minLength: 1, maxLength: 2 }).map((branches) => branches.join('|')),
}));
const anchored = fc
  .tuple(fc.constantFrom('', '', '^'), pattern, fc.constantFrom('', '', '$'))
  .map((parts) => parts.join(''));
const text = fc.string({ unit: fc.constantFrom('a', 'a', 'b', 'c', ' ', 'é'), maxLength: 10 });

function allMatches(source, line) {
  const regex = compileRegex(encode(source), { syntax: 'extended' });
  const found = [];
  for (let match = regex.exec(line); match; match = regex.next(line, match))
    found.push(decode(match.groups[0]));
  return found.filter(Boolean);
}

describe('regular expressions', () => {
  test('find the same leftmost-longest matches as GNU grep', () => {
    fc.assert(
      fc.property(anchored, fc.array(text, { minLength: 8, maxLength: 8 }), (source, lines) => {
        const real = spawnSync('grep', ['-oE', source], {
          input: `${lines.join('\n')}\n`,
          env: { PATH: process.env.PATH, LC_ALL: 'C.UTF-8' },
          encoding: 'utf8',
        });
        expect(lines.flatMap((line) => allMatches(source, encode(line)))).toEqual(
          real.stdout.split('\n').slice(0, -1),
        );
      }),
      { seed: 1, numRuns: 400 },
    );
  });

  test('any text compiles and runs, or is refused with a RegexError', () => {
    const junk = fc.string({
      unit: fc.constantFrom(...'ab1,:-^$.*+?|\\()[]{}<>=!KwB\xc3\xa9'),
      maxLength: 10,
    });
    fc.assert(
      fc.property(
        junk,
        fc.constantFrom('basic', 'extended', 'perl', 'fixed'),
        fc.constantFrom('libc', 'grep', 'sed', 'awk'),
        (source, syntax, dialect) => {
          try {
            const regex = compileRegex(source, { syntax, dialect });
            for (const subject of ['ab1 a-b', 'a\xc3\xa9\xffb'])
              expect(regex.test(subject)).toBe(regex.exec(subject) !== null);
          } catch (error) {
            expect(error).toBeInstanceOf(RegexError);
          }
        },
      ),
      { seed: 2, numRuns: 5000 },
    );
  });

  test.each(['(a+)+$', '(a|aa)*$b', '(a*)*b', '.*.*.*.*.*b', '(a?){30}a{30}b', '^(\\w+\\s?)*$'])(
    '%s ends on a text made to defeat it',
    (source) => {
      expect(compileRegex(source, { syntax: 'extended' }).test(`${'a'.repeat(5000)}!`)).toBe(false);
    },
  );

  test('a backreference that explodes meets the step limit', () => {
    const regex = compileRegex('(a*)*\\1b', { syntax: 'extended' });
    expect(() => regex.test('a'.repeat(50))).toThrow('too complex');
  });

  test('counts that multiply are refused', () => {
    expect(() => compileRegex('((a{999}){999}){999}', { syntax: 'extended' })).toThrow('too big');
  });
});
