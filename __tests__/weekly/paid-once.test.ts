// The app's own stores and grader, under a wandering clock, on a device that is killed at every write in turn.
import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import fc from 'fast-check';

import { dateKeyOf } from '@/lib/calendar/date-key';
import { totalXp } from '@/lib/progress/ledger';
import { resetProgress } from '@/lib/progress/roll-up';
import { findScenario } from '@/lib/weekly/catalog';

import { deviceStorage, settle } from '../support/device-storage';

const HOUR_MS = 3_600_000;
const IDS = ['2026-W50-1', '2026-W50-2', '2026-W50-3'];
const KEPT = [
  'zod',
  'zustand',
  'react',
  'date-fns/lightFormat',
  '@/lib/dictionary/catalog',
  '@/lib/weekly/catalog',
  '@/lib/weekly/grading/grade',
];
const kept = KEPT.map((name) => [name, require(name)]);

beforeAll(() => void jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterAll(() => void jest.useRealTimers());

async function launch(device) {
  jest.resetModules();
  for (const [name, loaded] of kept) jest.doMock(name, () => loaded);
  jest.doMock('@react-native-async-storage/async-storage', () => device);
  const app = { ...require('@/store/progress'), ...require('@/store/weekly') };
  await Promise.all([app.useProgress.hydrated, app.useHistory.hydrated]);
  // Two screens may ask at once.
  await Promise.all([app.settleWeeks(), app.settleWeeks()]);
  await settle();
  return {
    ...app,
    xp: () => totalXp(app.currentLearner()),
    attempts: () => app.useWeekly.getState().attempts,
  };
}

/** A device that keeps a picture of itself after each write: what a kill there would leave. */
function recordedDevice() {
  const device = deviceStorage();
  const pictures = [];
  const { setItem } = device;
  device.setItem = async (key, value) => {
    await setItem(key, value);
    pictures.push(Object.fromEntries(device.entries));
  };
  return { device, pictures };
}

/** By a count of the test's own, from the answers and hints alone. */
const deserved = (attempts) =>
  Object.entries(attempts).reduce((sum, [id, { answer, hintsUsed }]) => {
    const { solution, maxMarks } = findScenario(id);
    return sum + (answer === solution ? Math.max(1, maxMarks - hintsUsed) : 0);
  }, 0);

const id = fc.constantFrom(...IDS);
const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ submit: id, isRight: fc.constantFrom(true, true, false) }) },
  fc.record({ hint: id }),
  fc.record({ look: id }),
  {
    weight: 2,
    arbitrary: fc.record({ hours: fc.constantFrom(-13, 13, 96, -96, 504, -504, 30_000, -30_000) }),
  },
  fc.constant({ relaunch: true }),
);

async function live(device, steps) {
  jest.setSystemTime(new Date('2026-12-09T12:00'));
  let app = await launch(device);
  const closed = new Map();
  for (const { submit, isRight, hint, look, hours, relaunch } of [...steps, { hours: 200_000 }]) {
    if (submit) app.submitAnswer(submit, isRight ? findScenario(submit).solution : 'true');
    if (hint) app.unlockHint(findScenario(hint));
    if (look) app.noteSecretShown(look);
    if (hours) jest.setSystemTime(Date.now() + hours * HOUR_MS);
    if (relaunch) app = await launch(device);
    await app.settleWeeks();
    await settle();
    for (const [key, { answer, hintsUsed, marks, isUnseen }] of Object.entries(app.attempts())) {
      const isPaidOrSeen = marks > 0 || (marks === 0 && !isUnseen);
      if (isPaidOrSeen && !closed.has(key)) {
        expect(dateKeyOf(new Date()) >= '2026-12-13').toBe(true);
        closed.set(key, { answer, hintsUsed, marks });
      }
      if (closed.has(key)) expect({ answer, hintsUsed, marks }).toEqual(closed.get(key));
    }
    expect(app.xp()).toBe(deserved(Object.fromEntries(closed)));
  }
  return app.xp();
}

test('marks are paid exactly once, whatever the clock does and wherever the app is killed', async () => {
  let paidInAll = 0;
  const property = async (steps) => {
    const { device, pictures } = recordedDevice();
    paidInAll += await live(device, steps);
    for (const picture of pictures) {
      const survivor = deviceStorage(picture);
      // Back in the open week, a learner tries to better whatever was not closed before its XP was paid.
      jest.setSystemTime(new Date('2026-12-10T12:00'));
      const back = await launch(survivor);
      for (const each of IDS) back.submitAnswer(each, findScenario(each).solution);
      back.unlockHint(findScenario(IDS[2]));
      await settle();
      jest.setSystemTime(new Date('2027-01-06T12:00'));
      const later = await launch(survivor);
      expect(later.xp()).toBe(deserved(later.attempts()));
      expect(Object.values(later.attempts()).some(({ isOwed }) => isOwed)).toBe(false);
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 10 }), property), {
    seed: 8,
    numRuns: 6,
  });
  expect(paidInAll).toBeGreaterThan(20);
}, 120_000);

async function answeredByWednesday(device) {
  jest.setSystemTime(new Date('2026-12-09T12:00'));
  const app = await launch(device);
  app.submitAnswer(IDS[1], findScenario(IDS[1]).alternative);
  await settle();
  jest.setSystemTime(new Date('2026-12-13T00:00'));
  return app;
}

test('a submission counts for the streak, and a full device delays the XP without losing it', async () => {
  const device = deviceStorage();
  const app = await answeredByWednesday(device);
  expect(app.useProgress.getState().streak).toMatchObject({ count: 1, lastActiveDate: '2026-12-09' });
  device.isFull = true;
  await app.settleWeeks();
  expect(app.xp()).toBe(0);
  device.isFull = false;
  expect((await launch(device)).xp()).toBe(5);
});

test('Reset progress gives no second try and no second payment', async () => {
  const device = deviceStorage();
  const app = await answeredByWednesday(device);
  await app.settleWeeks();
  expect(app.xp()).toBe(5);
  app.changeProgress(resetProgress);
  await settle();
  jest.setSystemTime(new Date('2026-12-09T12:00'));
  expect((await launch(device)).submitAnswer(IDS[1], 'ls')).toBe(false);
  jest.setSystemTime(new Date('2026-12-20T12:00'));
  expect((await launch(device)).xp()).toBe(0);
});
