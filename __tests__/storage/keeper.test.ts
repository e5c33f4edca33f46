import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { z } from 'zod';

import { RecordKeeper } from '@/lib/storage/keeper';

import { deviceStorage, settle } from '../support/device-storage';

const format = { name: 'tally', schema: z.object({ count: z.number() }), initial: { count: 0 } };
const stored = (count, { version = 1, revision = 1 } = {}) =>
  JSON.stringify({ version, revision, data: { count } });

function open(storage, recordFormat = format) {
  const problems = [];
  const timers = [];
  const keeper = new RecordKeeper(recordFormat, {
    storage,
    later: (task, delay) => timers.push({ task, delay }),
    onProblem: (problem) => problems.push(problem),
  });
  return { keeper, problems, timers };
}

describe('a stored record', () => {
  test('comes back as it was saved', async () => {
    const storage = deviceStorage();
    const { keeper, problems } = open(storage);
    expect(await keeper.load()).toEqual({ count: 0 });
    expect(storage.writes).toBe(0);
    keeper.save({ count: 1 });
    keeper.save({ count: 2 });
    expect(await keeper.flush()).toBe(true);
    expect(storage.writes).toBe(2);
    expect(await open(storage).keeper.load()).toEqual({ count: 2 });
    expect(problems).toEqual([]);
  });

  test('is not written before it has been read', async () => {
    const storage = deviceStorage({ tally: stored(7) });
    const { keeper } = open(storage);
    keeper.save({ count: 0 });
    expect(await keeper.flush()).toBe(false);
    expect(storage.entries.get('tally')).toBe(stored(7));
  });

  test('passes through each migration in turn', async () => {
    const migrations = [(old) => ({ total: old.count * 10 }), (old) => ({ count: old.total + 1 })];
    const storage = deviceStorage({ tally: stored(4) });
    expect(await open(storage, { ...format, migrations }).keeper.load()).toEqual({ count: 41 });
    await settle();
    expect(JSON.parse(storage.entries.get('tally')).version).toBe(3);
  });

  test('from a newer version is left untouched', async () => {
    const entries = { tally: stored(9, { version: 2 }), 'tally.spare': stored(8) };
    const storage = deviceStorage(entries);
    const { keeper, problems } = open(storage);
    await keeper.load();
    keeper.save({ count: 1 });
    await settle();
    expect(Object.fromEntries(storage.entries)).toEqual(entries);
    expect(problems).toEqual(['newer']);
  });
});

describe('damage', () => {
  test('to either copy, of any kind, loses nothing and is set aside', async () => {
    const damage = fc.oneof(
      fc.string(),
      fc.json(),
      fc.nat(stored(5).length - 1).map((length) => stored(5).slice(0, length)),
      fc.constant(stored('five')),
    );
    await fc.assert(
      fc.asyncProperty(damage, fc.constantFrom('tally', 'tally.spare'), async (text, key) => {
        const storage = deviceStorage({ tally: stored(5), 'tally.spare': stored(5), [key]: text });
        const { keeper, problems } = open(storage);
        expect(await keeper.load()).toEqual({ count: 5 });
        await keeper.flush();
        expect(problems).toEqual(['recovered']);
        expect(
          [...storage.entries].filter(([name]) => name.includes('damaged')).map(([, kept]) => kept),
        ).toEqual([text]);
        const next = open(storage);
        expect(await next.keeper.load()).toEqual({ count: 5 });
        expect(next.problems).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  test('to both copies is reported, and both are kept', async () => {
    const storage = deviceStorage({ tally: '{"a', 'tally.spare': '{"b' });
    const { keeper, problems } = open(storage);
    expect(await keeper.load()).toEqual({ count: 0 });
    await settle();
    expect(problems).toEqual(['lost']);
    expect([...storage.entries.values()]).toEqual(expect.arrayContaining(['{"a', '{"b']));
  });

  test('that cannot be set aside is never overwritten', async () => {
    const storage = deviceStorage({ tally: '{"a', 'tally.spare': stored(5) });
    storage.isFull = true;
    const { keeper } = open(storage);
    await keeper.load();
    await settle();
    storage.isFull = false;
    keeper.save({ count: 6 });
    expect(await keeper.flush()).toBe(true);
    expect(storage.entries.get('tally')).toBe('{"a');
    expect(await open(storage).keeper.load()).toEqual({ count: 6 });
  });

  test('a copy that the device will not read is left alone, and the newer copy wins later', async () => {
    const storage = deviceStorage({ tally: stored(5), 'tally.spare': stored(5) });
    storage.unreadable.add('tally');
    const { keeper } = open(storage);
    expect(await keeper.load()).toEqual({ count: 5 });
    keeper.save({ count: 6 });
    await keeper.flush();
    expect(storage.entries.get('tally')).toBe(stored(5));
    storage.unreadable.clear();
    expect(await open(storage).keeper.load()).toEqual({ count: 6 });
  });

  test('with no readable copy, nothing is written', async () => {
    const storage = deviceStorage({ tally: stored(5) });
    storage.unreadable.add('tally');
    const { keeper, problems } = open(storage);
    await keeper.load();
    keeper.save({ count: 1 });
    await settle();
    expect([storage.writes, problems]).toEqual([0, ['unreadable']]);
  });
});

test('a failed write is shown, and retried ever more slowly until it lands', async () => {
  const storage = deviceStorage();
  const { keeper, problems, timers } = open(storage);
  await keeper.load();
  storage.isFull = true;
  keeper.save({ count: 1 });
  await settle();
  timers[0].task();
  await settle();
  expect(timers.map(({ delay }) => delay)).toEqual([1000, 2000]);
  expect(problems.at(-1)).toBe('unsaved');
  storage.isFull = false;
  timers[1].task();
  await settle();
  expect(problems.at(-1)).toBe(null);
  expect(await open(storage).keeper.load()).toEqual({ count: 1 });
});
