import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { type DateKey, daysBetween } from './date-key';

/** `pattern` is one of date-fns's. */
export const formatDate = (date: DateKey, pattern = 'd MMM yyyy'): string => format(parseISO(date), pattern);

const NEAR_DAYS = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

export const describeDate = (date: DateKey, today: DateKey): string =>
  NEAR_DAYS.get(daysBetween(today, date)) ?? formatDate(date);
