// Marks a typed command line against the accepted answers.
import { describeDifference, without } from './difference';
import { type Fact, keyOfFacts } from './facts';
import { MAX_LINE_LENGTH, TOO_LONG } from './limits';
import { lineFacts } from './meaning';
import { outerProblem, parseLine } from './parse';
import { plainReadings, tidyTyped } from './tidy';
import type { Lookup } from './types';
import { findVocabulary } from './vocabulary';

export type Grade =
  | { verdict: 'right'; note?: string }
  | { verdict: 'wrong'; difference: string }
  | { verdict: 'invalid'; message: string };

/** Whether the task is still done when a command has this part that the answer lacks. */
export type IsHarmless = (command: string, fact: Fact) => boolean;

/** No respelling, even with every flag in its long form, is this much longer than the answer. */
const SURPLUS = { times: 4, characters: 200 };

const CASE_NOTE =
  'Your keyboard added a capital letter. A real shell is case-sensitive and would not accept it.';
const PUNCTUATION_NOTE = 'Your keyboard changed a quote or a dash. A real shell needs the plain ones.';

/** What the learner may have meant, each with what to tell them if that is the right one. */
function readingsOf(given: string): { line: string; note?: string }[] {
  const note = /[‘’“”„–—]/.test(given) ? PUNCTUATION_NOTE : undefined;
  const plain = plainReadings(given);
  const lowered = plain.map((line) => line.replace(/^[A-Z](?![A-Z])/, (letter) => letter.toLowerCase()));
  return [
    { line: given.trim() },
    ...plain.map((line) => ({ line, note })),
    ...lowered.map((line) => ({ line, note: CASE_NOTE })),
  ].filter(({ line }, at, all) => all.findIndex((other) => other.line === line) === at);
}

function isFarLonger(given: string, answers: readonly string[]): boolean {
  const longest = Math.max(0, ...answers.map(({ length }) => length));
  return given.replace(/\s+/g, ' ').length > longest * SURPLUS.times + SURPLUS.characters;
}

/** The parts of a line that the answer has nothing like, and that do no harm. */
function spareParts(facts: Fact[], answer: Fact[], isHarmless: IsHarmless): Fact[] {
  const nameOf = ({ name, key }: Fact) => name ?? key;
  let command = '';
  return facts.filter((fact) => {
    if (fact.role === 'command') command = fact.key;
    return isHarmless(command, fact) && !answer.some((other) => nameOf(other) === nameOf(fact));
  });
}

export function gradeAnswer(
  answers: readonly string[],
  given: string,
  { lookup = findVocabulary, isHarmless = () => false }: { lookup?: Lookup; isHarmless?: IsHarmless } = {},
): Grade {
  if (given.length > MAX_LINE_LENGTH) return { verdict: 'invalid', message: TOO_LONG };
  const line = tidyTyped(given);
  if (isFarLonger(given, answers)) {
    const message = outerProblem(line);
    return message
      ? { verdict: 'invalid', message }
      : { verdict: 'wrong', difference: 'Your line is far longer than the task needs.' };
  }

  const known = new Map<string, { problem: string | null; facts: Fact[] }>();
  const read = (text: string) => {
    if (!known.has(text)) {
      const { items, problem } = parseLine(text, lookup);
      known.set(text, { problem, facts: problem ? [] : lineFacts(items, lookup) });
    }
    return known.get(text)!;
  };
  const accepted = answers.map((answer) => read(answer.trim()).facts);
  const keys = accepted.map(keyOfFacts);

  for (const { line: reading, note } of readingsOf(given)) {
    const key = keyOfFacts(read(reading).facts);
    if (key && keys.includes(key)) return note ? { verdict: 'right', note } : { verdict: 'right' };
  }

  const { problem, facts } = read(line);
  if (problem) return { verdict: 'invalid', message: problem };
  if (facts.length === 0 || line === '$') return { verdict: 'invalid', message: 'Type a command first.' };
  const comparisons = accepted.map((answer) => {
    const spare = spareParts(facts, answer, isHarmless);
    const rest = facts.filter((fact) => !spare.includes(fact));
    return { answer, spare, rest, distance: without(answer, rest).length + without(rest, answer).length };
  });
  const match = comparisons.find(
    ({ answer, rest }) => rest.length > 0 && keyOfFacts(answer) === keyOfFacts(rest),
  );
  if (match) {
    const spare = match.spare.map(({ text }) => text).join(' or ');
    return { verdict: 'right', note: `That works, though the task did not call for ${spare}.` };
  }
  const least = Math.min(...comparisons.map(({ distance }) => distance));
  const nearest = comparisons.find(({ distance }) => distance === least);
  return { verdict: 'wrong', difference: describeDifference(nearest?.answer ?? [], nearest?.rest ?? facts) };
}
