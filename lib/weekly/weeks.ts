// The weekly schedule, on local dates.
import { type DateKey, daysBetween, mondayOf, shiftDate } from '@/lib/calendar/date-key';

import type { WeekId } from './types';

/** A week's scenarios in order, by what each is worth. */
export const MARKS = [3, 5, 8] as const;

const DAYS_OPEN = 6;

/** Week 1 is the one that holds 4 January. */
const firstMonday = (year: string): DateKey => mondayOf(`${year}-01-04`);

export function weekOf(date: DateKey): WeekId {
  const thursday = shiftDate(mondayOf(date), 3);
  const year = thursday.slice(0, 4);
  const number = Math.floor(daysBetween(firstMonday(year), thursday) / 7) + 1;
  return `${year}-W${String(number).padStart(2, '0')}`;
}

export const weekNumber = (week: WeekId): number => Number(week.slice(6));

export const openingDay = (week: WeekId): DateKey =>
  shiftDate(firstMonday(week.slice(0, 4)), (weekNumber(week) - 1) * 7);

export const revealDay = (week: WeekId): DateKey => shiftDate(openingDay(week), DAYS_OPEN);

export const scenarioIdsOf = (week: WeekId): string[] => MARKS.map((_, at) => `${week}-${at + 1}`);

export const weekOfScenario = (id: string): WeekId => id.slice(0, 8);

export const maxMarksOf = (id: string): number => MARKS[Number(id.slice(9)) - 1] ?? 0;
