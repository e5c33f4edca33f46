// The widget's and the reminder's day arithmetic, on the plain JVM.
import { execFileSync } from 'node:child_process';

import { beforeAll, expect, test } from '@jest/globals';

import { DAY_VECTORS } from '../support/day-vectors';

const JAR = 'build/native-test/days.jar';
const SOURCES =
  'modules/daily/android/src/main/java/expo/modules/daily/Days.kt __tests__/native/support/DaysDriver.kt';

beforeAll(() => {
  const compile = `CONDA_PREFIX=$KOTLIN_PREFIX "$KOTLIN_PREFIX/bin/kotlinc" -Werror -include-runtime -d ${JAR} ${SOURCES}`;
  execFileSync('bash', ['-c', `. scripts/native/common.sh; ${compile}`]);
});

const ask = (lines) =>
  execFileSync('java', ['-jar', JAR], { input: lines.join('\n'), encoding: 'utf8' })
    .trim()
    .split('\n');

test('Kotlin gives the same day as TypeScript, and finds the next local midnight', () => {
  expect(ask(DAY_VECTORS.map(([zone, moment]) => `${zone} ${moment} 0 0`))).toEqual(
    DAY_VECTORS.map(([, , index, midnight]) => `${index} ${midnight}`),
  );
});

test('a reminder keeps its local time across a change of the clocks, and never repeats at once', () => {
  const next = ask([
    'Europe/London 2027-03-27T18:59:00Z 19 0',
    'Europe/London 2027-03-27T19:00:00Z 19 0',
    'Europe/London 2027-03-27T12:00:00Z 1 30',
    'Australia/Sydney 2027-12-31T10:00:00Z 19 0',
  ]);
  expect(next.map((line) => line.split(' ')[1])).toEqual([
    '2027-03-27T19:00:00Z',
    '2027-03-28T18:00:00Z',
    '2027-03-28T01:30:00Z',
    '2028-01-01T08:00:00Z',
  ]);
});
