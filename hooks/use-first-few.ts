import { useDeferredValue } from 'react';

/** The items that are in sight at first. The rest follow the first paint. */
export const useFirstFew = <T>(items: T[], count: number): T[] =>
  useDeferredValue(true, false) ? items : items.slice(0, count);
