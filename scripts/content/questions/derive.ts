// Chooses each command's questions.
import type { CommandSource } from '../command-schema';
import { lookupIn } from '../lookup';
import { commandQuestions, descriptionQuestion, subcommandQuestions } from './about-command';
import { flagQuestions } from './about-flags';
import type { Draft, Subject } from './draft';
import { exampleLines } from './example-line';
import { commandGapQuestions, flagGapQuestions } from './gaps';
import { neighboursIn } from './neighbours';
import { flagPairQuestions, readingQuestions } from './reading';
import { typedQuestions } from './typed';
import { isGivenAway } from './wording';

export const LEAST_QUESTIONS = 4;

/** How many of each sort, by tier. Classic draws evenly from the bank, so the most used commands get the most. */
const MOST = {
  1: { flags: 6, subcommands: 10, typed: 10, gaps: 4, readings: 4, pairs: 2 },
  2: { flags: 2, subcommands: 3, typed: 4, gaps: 2, readings: 1, pairs: 1 },
  3: { flags: 1, subcommands: 1, typed: 0, gaps: 1, readings: 0, pairs: 0 },
};

function questionsAbout(subject: Subject): Draft[] {
  const lines = exampleLines(subject.entry, subject.lookup);
  const most = MOST[subject.entry.tier];
  const sorts: [Draft[], number][] = [
    [commandQuestions(subject), Infinity],
    [subcommandQuestions(subject), most.subcommands],
    [flagQuestions(subject), most.flags],
    [readingQuestions(subject, lines), most.readings],
    [flagGapQuestions(subject, lines), most.gaps],
    [typedQuestions(subject, lines), most.typed],
    [flagPairQuestions(subject, lines), most.pairs],
    [commandGapQuestions(subject, lines), 0],
    [descriptionQuestion(subject), 0],
  ];
  const isFair = (draft: Draft) => !isGivenAway(draft);
  const chosen = sorts.flatMap(([drafts, count]) => drafts.filter(isFair).slice(0, count));
  const spare = sorts.flatMap(([drafts]) => drafts).filter((draft) => isFair(draft) && !chosen.includes(draft));
  return [...chosen, ...spare.slice(0, Math.max(0, LEAST_QUESTIONS - chosen.length))];
}

/** Each command's derived questions, by its name. */
export function deriveQuestions(entries: CommandSource[]): Map<string, Draft[]> {
  const lookup = lookupIn(entries);
  const neighboursOf = neighboursIn(entries);
  return new Map(entries.map((entry) => [entry.name, questionsAbout({ entry, lookup, neighbours: neighboursOf(entry) })]));
}
