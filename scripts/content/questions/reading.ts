// What does this line do. Every choice speaks of the same files and numbers, so that only the command tells them apart.
import type { Lookup } from '@/lib/command-line/types';
import { isLiteral } from '@/lib/command-line/words';

import type { CommandSource } from '../command-schema';
import { rivalFlags, shortSpelling } from './about-flags';
import { type Draft, isWorthKnowing, type Subject } from './draft';
import { doesTheJob, type ExampleLine, exampleLines, flagsOf, valuesOf, whyItWorks } from './example-line';
import { flagsOpenTo, MAX_SHOWN_CODE } from './gaps';
import { choiceQuestion, likeness, listed, mixed, stemsOf, wholeWord } from './wording';

/** Two explanations that share this much, apart from their values, may describe the same result. */
const SAME_RESULT = 0.75;
/** Two meanings, one under the other, must still fit a choice's button. */
const MAX_PAIRED_MEANING = 64;

/** A value is swapped only for one of its own sort. */
const SORTS = [
  /^\d+$/,
  /^\w+:\/\//,
  /^\/dev\//,
  /^\d+\.\d+\.\d+\.\d+$|example\.\w+$/,
  /\.(?:t?gz|bz2|xz|zip|zst|tar|7z)$/,
  /\.(?:txt|log|csv|tsv|md|ini)$/,
  /^(?:alice|bob|learner|www-data)$/,
  /^(?:project|site|docs|logs|photos|backups|downloads)$/,
];
const sortOf = (value: string) => String(SORTS.find((sort) => sort.test(value)) ?? value);

function namedValues({ calls, explain }: ExampleLine): string[] {
  const values = calls.flatMap(valuesOf).filter(isLiteral).map(({ key }) => key.replace(/(?<=.)\/$/, ''));
  return [...new Set(values)].filter((value) => value && wholeWord(value).test(explain)).sort((a, b) => sortOf(a).localeCompare(sortOf(b)));
}

/** Another example, told with this line's values. */
function retold(other: ExampleLine, values: string[]): { code: string; explain: string } | undefined {
  const theirs = namedValues(other);
  if (theirs.map(sortOf).join() !== values.map(sortOf).join()) return undefined;
  // A count of one takes a singular noun.
  if (theirs.some((value, at) => (value === '1') !== (values[at] === '1'))) return undefined;
  const pattern = new RegExp(theirs.map((value) => wholeWord(value).source).join('|') || '$^', 'g');
  const swap = (text: string) => text.replace(pattern, (value) => values[theirs.indexOf(value)] ?? value);
  return { code: swap(other.code), explain: swap(other.explain) };
}

const shapeOf = ({ calls }: ExampleLine) => calls.flatMap((call) => [call.name?.key, ...call.args.map((arg) => (arg.kind === 'flag' ? arg.flag?.flag : arg.kind === 'subcommand' ? arg.subcommand.name : ''))]).filter(Boolean);

function readingQuestion({ entry, lookup }: Subject, line: ExampleLine, pool: ExampleLine[][]): Draft[] {
  const values = namedValues(line);
  const valueStems = stemsOf(values.join(' '));
  const gist = (explain: string) => new Set([...stemsOf(explain)].filter((stem) => !valueStems.has(stem)));
  const shape = shapeOf(line);
  const wrong = pool
    .flatMap((lines) => mixed(lines, line.tag, ({ tag }) => tag))
    .flatMap((other) => {
      // A line that does all that another does would make the other's explanation true as well.
      const isPartOfIt = shapeOf(other).every((part) => shape.includes(part));
      const told = !isPartOfIt && retold(other, values);
      const isFair = told && likeness(gist(told.explain), gist(line.explain)) < SAME_RESULT && !doesTheJob(line, told.code, lookup);
      return isFair ? told.explain : [];
    });
  return choiceQuestion({
    name: `read:${line.tag}`,
    hard: isWorthKnowing(entry) && shape.length > 1,
    prompt: 'What does this line do?',
    code: line.code,
    answers: [line.explain],
    wrong,
    explanation: whyItWorks(line),
  });
}

const parsed = new WeakMap<CommandSource, ExampleLine[]>();

function linesOf(entry: CommandSource, lookup: Lookup): ExampleLine[] {
  if (!parsed.has(entry)) parsed.set(entry, exampleLines(entry, lookup));
  return parsed.get(entry) ?? [];
}

export function readingQuestions(subject: Subject, lines: ExampleLine[]): Draft[] {
  const pool = [lines, ...subject.neighbours.map((entry) => linesOf(entry, subject.lookup))];
  return lines.filter(({ code, own }) => own && code.length <= MAX_SHOWN_CODE && code !== subject.entry.name).flatMap((line) => readingQuestion(subject, line, pool));
}

/** Two flags at once. Each meaning, right or wrong, is in two of the four choices, so counting finds nothing. */
export function flagPairQuestions({ entry }: Subject, lines: ExampleLine[]): Draft[] {
  const fits = ({ meaning }: { meaning: string }) => meaning.length <= MAX_PAIRED_MEANING;
  return lines.flatMap(({ own, code, tag }) => {
    const used = flagsOf(own).flatMap(({ flag }) => flag ?? []);
    const [first, second] = flagsOf(own).filter(({ flag, spelling }) => flag && fits(flag) && spelling === shortSpelling(flag) && !spelling.startsWith('--'));
    if (!own || !first?.flag || !second?.flag || first.flag === second.flag || code.length > MAX_SHOWN_CODE) return [];
    const unused = flagsOpenTo(own).filter((flag) => fits(flag) && !used.includes(flag));
    const notFirst = rivalFlags(entry.name, first.flag, unused, tag)[0];
    const notSecond = rivalFlags(entry.name, second.flag, unused, tag).find((flag) => flag !== notFirst);
    if (!notFirst || !notSecond) return [];
    const choices = [first.flag, notFirst].flatMap((one) => [second.flag, notSecond].map((two) => `${first.spelling}: ${one.meaning}\n${second.spelling}: ${two?.meaning}`));
    return choiceQuestion({
      name: `pair:${tag}`,
      hard: isWorthKnowing(entry),
      prompt: `What do ${listed([first.spelling, second.spelling])} do in this line?`,
      code,
      answers: choices.slice(0, 1),
      wrong: choices.slice(1),
      explanation: `The other two meanings belong to ${listed([notFirst, notSecond].map(shortSpelling))}, which this line does not use.`,
    });
  });
}
