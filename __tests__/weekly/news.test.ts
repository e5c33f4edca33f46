import { expect, test } from '@jest/globals';

import { attemptOn, idsUnseen, withSecretShown, withVerdict } from '@/lib/weekly/attempts';
import { weeklyFormat } from '@/lib/weekly/record';

test('results that nobody opened give way to those of a later week', () => {
  const today = '2027-02-02';
  let record = weeklyFormat.initial;
  for (const id of ['2027-W01-1', '2027-W03-1', '2027-W03-2']) {
    const attempts = { ...record.attempts, [id]: { ...attemptOn(record, id), answer: 'ls' } };
    record = withVerdict({ ...record, attempts }, id, true);
  }
  expect(idsUnseen(record, today)).toEqual(['2027-W03-1', '2027-W03-2']);

  for (const id of idsUnseen(record, today)) record = withSecretShown(record, id, today);
  expect(idsUnseen(record, today)).toEqual([]);
});
