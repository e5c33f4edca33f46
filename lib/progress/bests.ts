import { DAILY_LENGTH } from '@/lib/quiz/daily-status';
import { CLASSIC_LENGTH } from '@/lib/quiz/plans';
import { counted, withCommas } from '@/lib/wording';

import { sum } from './ledger';
import type { History, Progress } from './records';
import { tallyOf } from './tallies';

export function personalBests(progress: Progress, days: History['days']): [label: string, value: string][] {
  const bestDay = Object.values(days).reduce((best, totals) => Math.max(best, sum(totals)), 0);
  const { bestClassic, bestDaily } = progress.tallies;
  return [
    ['Best day', `${withCommas(bestDay)} XP`],
    ['Longest streak', counted(progress.streak.longest, 'day')],
    ['Best Classic', bestClassic === undefined ? 'None yet' : `${bestClassic}/${CLASSIC_LENGTH}`],
    ['Best Daily', bestDaily === undefined ? 'None yet' : `${bestDaily}/${DAILY_LENGTH}`],
    ['Right in a row', withCommas(tallyOf(progress, 'bestRightInARow'))],
    ['Right in all', withCommas(tallyOf(progress, 'rightAnswers'))],
  ];
}
