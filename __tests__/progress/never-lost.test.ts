// The app's own stores, on a device that is killed at every write in turn.
import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import fc from 'fast-check';

import { dateKeyOf } from '@/lib/calendar/date-key';
import { sum, totalXp, xpByDate } from '@/lib/progress/ledger';
import { getQuestion } from '@/lib/quiz/bank';

import { deviceStorage, settle } from '../support/device-storage';

const HOUR_MS = 3_600_000;
const RATES = { classic: 10, daily: 25, review: 10, practice: 5 };
const bank = require('@/lib/quiz/bank');

beforeAll(() => void jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterAll(() => void jest.useRealTimers());

/** A new process: the stores are made again, and only the device's storage carries over. */
async function launch(device) {
  const kept = Object.fromEntries(['zod', 'zustand', 'react'].map((name) => [name, require(name)]));
  jest.resetModules();
  for (const [name, loaded] of Object.entries({ ...kept, '@/lib/quiz/bank': bank }))
    jest.doMock(name, () => loaded);
  jest.doMock('@react-native-async-storage/async-storage', () => device);
  const app = { ...require('@/store/progress'), ...require('@/store/quiz') };
  await Promise.all([app.useProgress.hydrated, app.useHistory.hydrated]);
  app.settleQuizAtLaunch();
  void app.rollUpHistory();
  await settle();
  return app;
}

const step = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      quiz: fc.constantFrom('classic', 'daily', { kind: 'command', commandId: 'ls' }, 'review'),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      answers: fc.array(fc.constantFrom(true, true, true, false), { minLength: 1, maxLength: 10 }),
    }),
  },
  fc.record({ scenario: fc.constantFrom('a', 'b', 'c') }),
  // Hours stand for a change of zone, days and years for the calendar or a wrong clock.
  { weight: 2, arbitrary: fc.record({ hours: fc.constantFrom(-11, 11, 24, -24, 96, -96, 30_000, -30_000) }) },
  fc.constantFrom({ quit: true }, { quit: true }, { reset: true }),
);

/** Plays the steps. Returns the XP owed after each event, by a count of its own, with the writes made by then. */
async function live(device, steps) {
  jest.setSystemTime(new Date('2027-03-10T12:00'));
  jest.spyOn(Math, 'random').mockImplementation(require('@/lib/random').seededRandom('life'));
  const app = await launch(device);
  const owed = new Map();
  const paidScenarios = new Set();
  const timeline = [];
  async function event(act) {
    const writesBefore = device.writes;
    act();
    await settle();
    timeline.push({ writesBefore, xp: sum([...owed.values()]) });
    expect(totalXp(app.currentLearner())).toBe(timeline.at(-1).xp);
  }
  function give(correct) {
    const { id, mode, date, answers, questionIds } = app.useProgress.getState().active;
    const index = answers.length;
    const question = getQuestion(questionIds[index]);
    const tap = { sessionId: id, index, commandId: question.commandId, isTyped: false, given: 'x', correct };
    app.submitAnswer(tap);
    app.submitAnswer(tap);
    const keys = { practice: `${dateKeyOf(new Date())} ${question.id}`, daily: `daily ${date} ${index}` };
    if (!correct) return;
    owed.set(keys[mode] ?? `${id} ${index}`, RATES[mode]);
    if (mode === 'daily' && index === 7 && answers.every((answer) => answer.correct))
      owed.set(`bonus ${date}`, 50);
  }

  function payFor(scenario) {
    if (!paidScenarios.has(scenario)) owed.set(scenario, 3);
    paidScenarios.add(scenario);
    app.payWeeklyMarks(scenario, 3);
  }
  function startAfresh() {
    owed.clear();
    app.resetAllProgress();
  }

  for (const { quiz, answers = [], scenario, hours, quit, reset } of steps) {
    if (hours) jest.setSystemTime(Date.now() + hours * HOUR_MS);
    if (quiz) await event(() => app.startQuiz(quiz));
    if (quit) await event(app.quitQuiz);
    if (reset) await event(startAfresh);
    if (scenario) await event(() => payFor(scenario));
    for (const correct of answers) if (app.useProgress.getState().active) await event(() => give(correct));
  }
  return timeline;
}

test('XP is the sum of its awards, and a kill at any write loses or doubles none', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 24 }), async (steps) => {
      const device = deviceStorage();
      const afterEachWrite = [];
      const { setItem } = device;
      device.setItem = async (key, value) => {
        await setItem(key, value);
        afterEachWrite.push(Object.fromEntries(device.entries));
      };
      const timeline = await live(device, steps);

      for (const [written, entries] of afterEachWrite.entries()) {
        // An event's first write holds all of it.
        const { xp } = timeline.findLast(({ writesBefore }) => writesBefore <= written);
        const learner = (await launch(deviceStorage(entries))).currentLearner();
        expect(totalXp(learner)).toBe(xp);
        expect(sum(Object.values(xpByDate(learner)).map(sum))).toBe(xp);
      }
    }),
    { seed: 5, numRuns: 25, endOnFailure: true },
  );
}, 180_000);

test('a change made before hydration is made to the stored data', async () => {
  const device = deviceStorage();
  (await launch(device)).payWeeklyMarks('first', 5);
  await settle();
  jest.resetModules();
  const early = require('@/store/progress');
  early.payWeeklyMarks('second', 3);
  await settle();
  expect(totalXp((await launch(device)).currentLearner())).toBe(8);
});

test('with a full disk nothing is dropped, and all of it is saved once there is room', async () => {
  jest.setSystemTime(new Date('2027-03-10T12:00'));
  const device = deviceStorage();
  const app = await launch(device);
  app.payWeeklyMarks('first', 5);
  await settle();
  device.isFull = true;
  jest.setSystemTime(new Date('2027-04-10T12:00'));
  await app.rollUpHistory();
  app.payWeeklyMarks('second', 3);
  await settle();
  expect(totalXp((await launch(deviceStorage(Object.fromEntries(device.entries)))).currentLearner())).toBe(5);
  device.isFull = false;
  jest.advanceTimersByTime(1000);
  await settle();
  expect(totalXp((await launch(device)).currentLearner())).toBe(8);
});
