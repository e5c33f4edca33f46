// An entry's example, parsed for the questions that are made from it.
import { commandOf } from '@/lib/command-line/arguments';
import { gradeAnswer } from '@/lib/command-line/grade';
import { callsIn, parseLine } from '@/lib/command-line/parse';
import type { Call, FlagUse, Item, Lookup, Word } from '@/lib/command-line/types';
import { hashText } from '@/lib/random';

import type { CommandSource } from '../command-schema';
import { spelledOut } from './about-flags';
import { inSentence } from './wording';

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

export function exampleLines(entry: CommandSource, lookup: Lookup): ExampleLine[] {
  return entry.examples.map(({ code, explain, also }) => {
    const { items } = parseLine(code, lookup);
    const calls = callsIn(items).filter((call) => entry.name === 'sudo' || commandOf(call) !== 'sudo' || flagsOf(call).length > 0);
    // No prompt says who the learner is logged in as, so sudo is optional.
    const asRoot = entry.name === 'sudo' ? [] : [code, ...also].map((line) => line.replace(/(^|[|&] )sudo (?!-)/g, '$1'));
    const own = calls.find((call) => commandOf(call) === entry.name);
    return { tag: hashText(code).toString(36), code, explain, answers: [...new Set([code, ...also, ...asRoot])], items, calls, own };
  });
}

export const doesTheJob = (line: ExampleLine, code: string, lookup: Lookup) => gradeAnswer(line.answers, code, lookup).verdict === 'right';

/** One sentence on what each flag, or failing that each command, adds to the line. */
export function whyItWorks({ calls }: ExampleLine): string {
  const clauses = calls.flatMap((call) => {
    const subcommands = call.args.flatMap((arg) => (arg.kind === 'subcommand' ? `${arg.word.text} to ${inSentence(arg.subcommand.meaning)}` : []));
    const flags = flagsOf(call).flatMap(({ flag, spelling }) => (flag ? `${calls.length > 1 ? `${call.name?.text} ${spelling}` : spelledOut(flag, spelling)} to ${inSentence(flag.meaning.replace(/; .*/, ''))}` : []));
    const parts = [...subcommands, ...flags];
    return parts.length > 0 || !call.entry ? parts : [`${call.name?.text} to ${inSentence(call.entry.summary)}`];
  });
  return `It uses ${[...new Set(clauses)].join('; ').replace(/; (?!.*; )/, '; and ')}.`;
}
