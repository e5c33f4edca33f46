import { expect, test } from '@jest/globals';

import { findSummary } from '@/lib/dictionary/catalog';
import { questionsOf } from '@/lib/quiz/bank';
import { writtenSources } from '@/scripts/content/questions/written';

import { runInScratchHome } from './scratch-home';

const written = writtenSources().flatMap(({ slug, data }) => data.map((question) => ({ ...question, slug })));

test('every file of written questions is named after an entry', () => {
  expect(
    writtenSources()
      .filter(({ slug }) => findSummary(slug)?.id !== slug)
      .map(({ file }) => file),
  ).toEqual([]);
});

test('every task becomes a typed question (a listed one leaves a value unstated, or has a flag that its entry lacks)', () => {
  const isAsked = ({ slug, code }) =>
    questionsOf(slug).some(({ kind, answers }) => kind === 'typeCommand' && answers[0] === code);
  expect(written.filter((each) => each.type === 'task' && !isAsked(each)).map(({ code }) => code)).toEqual(
    [],
  );
});

test.each(written.filter(({ type }) => type === 'prints'))(
  'real bash prints the answer of $slug/$id',
  ({ code, answer }) => {
    expect(runInScratchHome(code).replace(/\n$/, '')).toBe(answer);
  },
);
