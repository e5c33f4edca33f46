import { type DateKey, daysBetween, TRAVEL_DAYS } from '@/lib/calendar/date-key';

import type { Progress } from './records';

type Streak = Progress['streak'];
type Run = NonNullable<Streak['interrupted']>;

const daysSince = ({ lastActiveDate }: Run, date: DateKey): number =>
  lastActiveDate === null ? Infinity : daysBetween(lastActiveDate, date);

const isAlive = (run: Run, date: DateKey) => [0, 1].includes(daysSince(run, date));

/** A date that comes back to the interrupted run shows that a wrong clock broke it, so it goes on. */
function asOf(streak: Streak, date: DateKey): Streak {
  const { interrupted, longest } = streak;
  return interrupted && isAlive(interrupted, date) && !isAlive(streak, date)
    ? { ...interrupted, longest }
    : streak;
}

export function withActivity(stored: Streak, date: DateKey): Streak {
  const streak = asOf(stored, date);
  const { count, longest, lastActiveDate, interrupted: earlier } = streak;
  const gap = daysSince(streak, date);
  if (gap === 1) return { count: count + 1, longest: Math.max(longest, count + 1), lastActiveDate: date };
  if (gap <= 0 && gap >= -TRAVEL_DAYS) return streak;
  const interrupted = earlier && earlier.count >= count ? earlier : { count, lastActiveDate };
  // A last day further ahead than travel explains came from a wrong clock: it neither breaks nor freezes.
  return { count: gap < 0 ? count : 1, longest: Math.max(longest, 1), lastActiveDate: date, interrupted };
}

/** The streak as it stands today: 0 once it has lapsed. */
export function streakOn(stored: Streak, today: DateKey): { days: number; hasTodayCounted: boolean } {
  const streak = asOf(stored, today);
  const gap = daysSince(streak, today);
  return { days: gap > 1 ? 0 : streak.count, hasTodayCounted: gap <= 0 && gap >= -TRAVEL_DAYS };
}
