import { type DateKey, daysBetween, TRAVEL_DAYS } from '@/lib/calendar/date-key';

import type { Progress } from './records';

type Streak = Progress['streak'];

export function withActivity(streak: Streak, date: DateKey): Streak {
  const gap = streak.lastActiveDate === null ? Infinity : daysBetween(streak.lastActiveDate, date);
  // A last day further ahead than travel explains came from a wrong clock, and would freeze the streak.
  if (gap < -TRAVEL_DAYS) return { ...streak, lastActiveDate: date };
  if (gap <= 0) return streak;
  const count = gap === 1 ? streak.count + 1 : 1;
  return { count, longest: Math.max(streak.longest, count), lastActiveDate: date };
}

/** The streak as it stands today: 0 once it has lapsed. */
export function streakOn(streak: Streak, today: DateKey): { days: number; hasTodayCounted: boolean } {
  const gap = streak.lastActiveDate === null ? Infinity : daysBetween(streak.lastActiveDate, today);
  return { days: gap > 1 ? 0 : streak.count, hasTodayCounted: gap <= 0 && gap >= -TRAVEL_DAYS };
}
