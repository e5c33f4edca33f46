import type { DateKey } from '@/lib/calendar/date-key';
import { dailyStatus } from '@/lib/quiz/daily-status';

import { reviewQueue } from './mastery';
import type { Learner } from './records';
import { tallyOf } from './tallies';

export type NextStep = 'resume' | 'firstPractice' | 'review' | 'daily' | 'weekly' | 'practice';

/** What would be lost by waiting comes first, except that nobody's first quiz should be the hard one. */
export function nextStep(learner: Learner, today: DateKey, hasOpenWeeklyTask: boolean): NextStep {
  const { progress } = learner;
  if (progress.active) return 'resume';
  if (reviewQueue(progress.cards, today).dueIds.length > 0) return 'review';
  if (tallyOf(progress, 'quizzes') === 0) return 'firstPractice';
  if (dailyStatus(learner, today).state === 'open') return 'daily';
  return hasOpenWeeklyTask ? 'weekly' : 'practice';
}
