import { type DateKey, daysBetween } from '@/lib/calendar/date-key';
import { seededRandom, shuffled } from '@/lib/random';

const FIRST_DAY = '2020-01-01';

/** A fixed shuffle, so that one day's command is not the alphabetical neighbour of the last. */
export const inDayOrder = <T>(commands: T[]): T[] => shuffled(commands, seededRandom('command of the day'));

export const dayIndex = (date: DateKey, count: number): number =>
  ((daysBetween(FIRST_DAY, date) % count) + count) % count;

export const commandOfTheDay = <T>(commands: T[], date: DateKey): T =>
  inDayOrder(commands)[dayIndex(date, commands.length)]!;
