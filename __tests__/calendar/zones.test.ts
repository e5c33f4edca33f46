import { execFileSync } from 'node:child_process';

import { expect, test } from '@jest/globals';
import { buildSync } from 'esbuild';
import fc from 'fast-check';

import { daysBetween, mondayOf, shiftDate } from '@/lib/calendar/date-key';
import { describeDate } from '@/lib/calendar/wording';
import { commandIndex } from '@/lib/dictionary/catalog';
import { commandOfTheDay, dayIndex } from '@/lib/dictionary/command-of-the-day';

import { DAY_VECTORS } from '../support/day-vectors';

const library = buildSync({
  stdin: {
    contents: `export * from '@/lib/calendar/date-key'; export * from '@/lib/calendar/wording'; export * from '@/lib/progress/streak'; export * from '@/lib/dictionary/command-of-the-day';`,
    resolveDir: process.cwd(),
  },
  bundle: true,
  write: false,
  globalName: 'lib',
}).outputFiles[0].text;

/** Jest cannot change its own zone, so `work` runs in a Node that can. */
const inNode = (work, ...args) =>
  JSON.parse(
    execFileSync(process.execPath, {
      input: `${library};console.log(JSON.stringify((${work})(lib, ...${JSON.stringify(args)})))`,
    }),
  );

const ZONES = [
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

test.each(ZONES)('in %s a year with its 23-hour and 25-hour days misses no day and doubles none', (zone) => {
  const { streak, shown } = inNode((lib, tz) => {
    process.env.TZ = tz;
    let streak = { count: 0, longest: 0, lastActiveDate: null };
    for (let time = +new Date(2027, 0, 1, 0, 10); time < +new Date(2028, 0, 1); time += 1_800_000) {
      streak = lib.withActivity(streak, lib.dateKeyOf(new Date(time)));
    }
    return { streak, shown: ['2027-03-28', '2027-09-05'].map((date) => lib.formatDate(date)) };
  }, zone);
  expect(streak).toEqual({ count: 365, longest: 365, lastActiveDate: '2027-12-31' });
  expect(shown).toEqual(['28 Mar 2027', '5 Sep 2027']);
});

test('a streak holds on a flight from Sydney to London', () => {
  const counts = inNode((lib) => {
    let streak = { count: 0, longest: 0, lastActiveDate: null };
    return [
      ['Australia/Sydney', '2027-03-09T01:00Z'],
      ['Australia/Sydney', '2027-03-09T14:00Z'],
      ['Europe/London', '2027-03-09T23:00Z'],
      ['Europe/London', '2027-03-10T20:00Z'],
      ['Europe/London', '2027-03-11T08:00Z'],
    ].map(([zone, time]) => {
      process.env.TZ = zone;
      streak = lib.withActivity(streak, lib.dateKeyOf(new Date(time)));
      return streak.count;
    });
  });
  expect(counts).toEqual([1, 2, 2, 2, 3]);
});

test('shifting a date and measuring the gap agree', () => {
  fc.assert(
    fc.property(fc.integer({ min: -9000, max: 9000 }), (days) => {
      const date = shiftDate('2027-01-01', days);
      expect(daysBetween('2027-01-01', date)).toBe(days);
      expect(new Date(mondayOf(date)).getUTCDay()).toBe(1);
      expect([0, 1, 2, 3, 4, 5, 6]).toContain(daysBetween(mondayOf(date), date));
    }),
    { seed: 3 },
  );
});

test('near dates are said in words', () => {
  expect(['2027-01-01', '2027-01-05'].map((date) => describeDate(date, '2026-12-31'))).toEqual([
    'tomorrow',
    '5 Jan 2027',
  ]);
});

test('the Command of the Day counts days from 2020 and visits every command once a cycle', () => {
  expect(['2020-01-01', '2020-03-01', '2019-12-31'].map((date) => dayIndex(date, 800))).toEqual([0, 60, 799]);
  const commands = [...Array(50).keys()];
  const cycle = commands.map((day) => commandOfTheDay(commands, shiftDate('2020-01-01', day)));
  expect(cycle).not.toEqual(commands);
  expect(cycle.sort((a, b) => a - b)).toEqual(commands);
});

test("the day's index follows the local calendar", () => {
  const indexes = inNode(
    (lib, vectors) =>
      vectors.map(([zone, moment]) => {
        process.env.TZ = zone;
        return lib.dayIndex(lib.dateKeyOf(new Date(moment)), 800);
      }),
    DAY_VECTORS,
  );
  expect(indexes).toEqual(DAY_VECTORS.map(([, , index]) => index));
});

test("the widget's list gives the command that Learn shows, and a link to it", () => {
  const list = require('@/content/compiled/widget-commands.json');
  for (let day = 0; day < list.length; day += 37) {
    const date = shiftDate('2027-01-01', day);
    const { id, name } = commandOfTheDay(commandIndex(), date);
    expect(list[dayIndex(date, list.length)]).toMatchObject({
      name,
      link: `linuxlearn://command/${encodeURIComponent(id)}`,
    });
  }
});
