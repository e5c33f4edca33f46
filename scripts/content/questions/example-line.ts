// An entry's example, parsed for the questions that are made from it.
import { commandOf } from '@/lib/command-line/arguments';
import { gradeAnswer } from '@/lib/command-line/grade';
import { callsIn, parseLine } from '@/lib/command-line/parse';
import type { Call, FlagUse, Item, Lookup, Word } from '@/lib/command-line/types';
import { hashText } from '@/lib/random';

import type { CommandSource } from '../command-schema';
import { remembered } from '../remembered';
import { spelledOut } from './about-flags';
import { isWorthKnowing } from './draft';
import { inSentence, listed } from './wording';

export type ExampleLine = {
  /** Follows the code alone, so that rewording or reordering examples keeps their ids. */
  tag: string;
  code: string;
  explain: string;
  answers: string[];
  items: Item[];
  /** Without a sudo that only grants the right to run the rest. */
  calls: Call[];
  /** The call of the entry's own command. */
  own?: Call;
};

export const flagsOf = (call: Call | undefined): FlagUse[] => call?.args.filter((arg) => arg.kind === 'flag') ?? [];

/** The words that are neither flags nor commands: what a prompt has to state. */
export function valuesOf(call: Call): Word[] {
  const values = call.args.flatMap((arg) => (arg.kind === 'flag' ? arg.values : arg.kind === 'operand' ? arg.word : []));
  return [...call.assignments, ...values, ...call.redirections.filter(({ operator }) => !operator.endsWith('&')).map(({ target }) => target)];
}

export const exampleLines = remembered((entry: CommandSource, lookup: Lookup): ExampleLine[] => {
  return entry.examples.map(({ code, explain, also }) => {
    const { items } = parseLine(code, lookup);
    const calls = callsIn(items).filter((call) => entry.name === 'sudo' || commandOf(call) !== 'sudo' || flagsOf(call).length > 0);
    // No prompt says who the learner is logged in as, so sudo is optional.
    const asRoot = entry.name === 'sudo' ? [] : [code, ...also].map((line) => line.replace(/(^|[|&] )sudo (?!-)/g, '$1'));
    const own = calls.find((call) => commandOf(call) === entry.name);
    return { tag: hashText(code).toString(36), code, explain, answers: [...new Set([code, ...also, ...asRoot])], items, calls, own };
  });
});

/** How many flags, subcommands, redirections and further commands a learner has to choose. */
export const decisionsIn = ({ calls }: ExampleLine) =>
  calls.length - 1 + calls.flatMap(({ args, redirections }) => [...redirections, ...args.filter(({ kind }) => kind === 'flag' || kind === 'subcommand')]).length;

/** Hard takes more than one recalled fact: two decisions, or one that has values to put in their places. */
export const isHard = (entry: CommandSource, line: ExampleLine) =>
  isWorthKnowing(entry) && decisionsIn(line) + Math.min(2, line.calls.flatMap(valuesOf).length) >= 2;

export const doesTheJob = (line: ExampleLine, code: string, lookup: Lookup) => gradeAnswer(line.answers, code, lookup).verdict === 'right';

/** What each flag adds to the line. Where it has none, the entry's own account of how the command works. */
export function whyItWorks(entry: CommandSource, { calls }: ExampleLine): string {
  const gloss = (text: string, meaning: string) => `${text} means "${inSentence(meaning.replace(/; .*/, ''))}"`;
  const clauses = calls.flatMap(({ args, name, entry: known }) => {
    const owner = calls.length > 1 ? `${name?.text} ` : '';
    const parts = args.flatMap((arg) => {
      if (arg.kind === 'subcommand') return gloss(owner + arg.word.text, arg.subcommand.meaning);
      return arg.kind === 'flag' && arg.flag ? gloss(owner ? owner + arg.spelling : spelledOut(arg.flag, arg.spelling), arg.flag.meaning) : [];
    });
    return parts.length === 0 && owner && known ? gloss(owner.trim(), known.summary) : parts;
  });
  return clauses.length > 0 ? `Here ${listed([...new Set(clauses)])}.` : `${entry.name}: ${entry.description}`;
}
