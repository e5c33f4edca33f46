// Marks a typed command line against the accepted answers.
import { findCommand } from '@/lib/dictionary/catalog';

import { describeDifference, without } from './difference';
import { type Fact, keyOfFacts } from './facts';
import { MAX_LINE_LENGTH, TOO_LONG } from './limits';
import { lineFacts } from './meaning';
import { parseLine } from './parse';
import { plainReadings, tidyTyped } from './tidy';
import type { Lookup } from './types';

export type Grade =
  | { verdict: 'right'; note?: string }
  | { verdict: 'wrong'; difference: string }
  | { verdict: 'invalid'; message: string };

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

export function gradeAnswer(answers: readonly string[], given: string, lookup: Lookup = findCommand): Grade {
  if (given.length > MAX_LINE_LENGTH) return { verdict: 'invalid', message: TOO_LONG };
  const read = (line: string) => {
    const { items, problem } = parseLine(line, lookup);
    return { problem, facts: problem ? [] : lineFacts(items, lookup) };
  };
  const accepted = answers.map((answer) => read(answer.trim()).facts);
  const keys = accepted.map(keyOfFacts);

  for (const { line, note } of readingsOf(given)) {
    const key = keyOfFacts(read(line).facts);
    if (key && keys.includes(key)) return note ? { verdict: 'right', note } : { verdict: 'right' };
  }

  const line = tidyTyped(given);
  const { problem, facts } = read(line);
  if (problem) return { verdict: 'invalid', message: problem };
  if (facts.length === 0 || line === '$') return { verdict: 'invalid', message: 'Type a command first.' };
  const distance = (answer: Fact[]) => without(answer, facts).length + without(facts, answer).length;
  const nearest = accepted.reduce(
    (best, answer) => (distance(answer) < distance(best) ? answer : best),
    accepted[0] ?? [],
  );
  return { verdict: 'wrong', difference: describeDifference(nearest, facts) };
}
